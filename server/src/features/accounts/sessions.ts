import {
  BRIEF_SIGN_IN_MS,
  DAY,
  MINUTE,
  type Tokens,
  type User,
} from '@anteroom/contract';
import { SignJWT } from 'jose';
import { sql, type DeleteQueryBuilder, type DeleteResult } from 'kysely';
import { publish } from '../../platform/bus';
import type { Db, Tables } from '../../platform/database';
import { Refusal } from '../../platform/http';
import { rooms } from '../../platform/live';
import type { Context } from '../context';
import type { Handler } from '../feature';
import { dropCodesOf } from './codes';
import { USER_COLUMNS } from './users';

const ACCESS_LIFE_MS = 15 * MINUTE;
const UNUSED_LIFE_MS = 30 * DAY;
const REFRESH_TOKEN = 'refresh token';

const fromNow = (ctx: Context, ms: number) =>
  new Date(ctx.clock.now().getTime() + ms);

async function tokensOf(
  ctx: Context,
  session: { id: string; generation: number },
  user: User,
): Promise<Tokens> {
  return {
    access_token: await new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(fromNow(ctx, ACCESS_LIFE_MS))
      .sign(await ctx.keys.accessTokenKey),
    refresh_token: ctx.keys.server.sign(
      REFRESH_TOKEN,
      `${session.id}.${session.generation}`,
    ),
    user,
  };
}

function readRefreshToken(ctx: Context, token: string) {
  const [id, generation] =
    ctx.keys.server.verify(REFRESH_TOKEN, token)?.split('.') ?? [];
  return id ? { id, generation: Number(generation) } : undefined;
}

export async function startSession(
  ctx: Context,
  db: Db,
  user: User,
  keepSignedIn = true,
): Promise<Tokens> {
  const session = await db
    .insertInto('sessions')
    .values({
      user_id: user.id,
      renews: keepSignedIn,
      expires_at: fromNow(
        ctx,
        keepSignedIn ? UNUSED_LIFE_MS : BRIEF_SIGN_IN_MS,
      ),
    })
    .returning(['id', 'generation'])
    .executeTakeFirstOrThrow();
  return tokensOf(ctx, session, user);
}

export const refreshTokens: Handler<'refreshTokens'> = async (
  ctx,
  { body },
) => {
  const given = readRefreshToken(ctx, body.refresh_token);
  if (!given) throw new Refusal('unauthenticated');
  const generation = given.generation + 1;
  const user = await ctx.db
    .updateTable('sessions')
    .from('users')
    .set({
      generation,
      expires_at: sql`case when renews then ${fromNow(ctx, UNUSED_LIFE_MS)} else expires_at end`,
    })
    .whereRef('users.id', '=', 'sessions.user_id')
    .where('users.active', '=', true)
    .where('sessions.id', '=', given.id)
    .where('sessions.expires_at', '>', ctx.clock.now())
    // The previous token gives the same successor again, in case its reply was lost.
    .where('sessions.generation', 'in', [given.generation, generation])
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
  return tokensOf(ctx, { id: given.id, generation }, user);
};

async function endAndDisconnect(
  db: Db,
  sessions: DeleteQueryBuilder<Tables, 'sessions', DeleteResult>,
) {
  const ended = await sessions.returning('id').execute();
  await publish(
    db,
    ended.map(({ id }) => ({ kind: 'disconnect', rooms: [rooms.session(id)] })),
  );
}

/** Signs a user out everywhere, or everywhere else, closes those sockets, and voids the codes mailed to them. */
export async function endSessions(
  db: Db,
  userId: string,
  exceptSessionId?: string,
) {
  await dropCodesOf(db, userId);
  const all = db.deleteFrom('sessions').where('user_id', '=', userId);
  return endAndDisconnect(
    db,
    exceptSessionId ? all.where('id', '!=', exceptSessionId) : all,
  );
}

export const signOut: Handler<'signOut'> = async (ctx, { body }) => {
  const given = readRefreshToken(ctx, body.refresh_token);
  if (!given) return;
  await ctx.db
    .transaction()
    .execute(trx =>
      endAndDisconnect(
        trx,
        trx.deleteFrom('sessions').where('id', '=', given.id),
      ),
    );
};

/** A request checks the expiry for itself; an open socket has to be told. */
export const endLapsedSessions = (ctx: Context) =>
  ctx.db
    .transaction()
    .execute(trx =>
      endAndDisconnect(
        trx,
        trx.deleteFrom('sessions').where('expires_at', '<=', ctx.clock.now()),
      ),
    );
