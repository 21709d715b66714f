import type { Access } from '@anteroom/contract';
import type { FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import { Refusal } from '../../platform/http';
import { rooms } from '../../platform/live';
import type { Caller, Context } from '../context';
import { USER_COLUMNS } from './users';

async function callerOf(ctx: Context, token: string) {
  const now = ctx.clock.now();
  const verified = await jwtVerify<{ sid: string }>(
    token,
    await ctx.keys.accessTokenKey,
    { algorithms: ['HS256'], currentDate: now },
  ).catch(() => null);
  if (!verified) return undefined;
  return ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(USER_COLUMNS)
    .select('sessions.id as session_id')
    .where('sessions.id', '=', verified.payload.sid)
    .where('sessions.expires_at', '>', now)
    .where('users.active', '=', true)
    .executeTakeFirst();
}

export async function admitRequest(
  ctx: Context,
  request: FastifyRequest,
  access: Access,
): Promise<Caller | null> {
  if (access === 'anyone') return null;
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  const caller = token && (await callerOf(ctx, token));
  if (!caller) throw new Refusal('unauthenticated');
  if (access === 'signed_in') return caller;
  if (caller.org_id && access.includes(caller.role)) return caller;
  throw new Refusal('forbidden');
}

export async function roomsOfToken(ctx: Context, token: string) {
  const caller = await callerOf(ctx, token);
  if (!caller) return null;
  const own = [rooms.user(caller.id), rooms.session(caller.session_id)];
  if (!caller.org_id) return own;
  const byRole = {
    admin: [rooms.admins(caller.org_id)],
    receptionist: caller.location_ids.map(rooms.desk),
    host: [],
  };
  return [...own, rooms.organisation(caller.org_id), ...byRole[caller.role]];
}
