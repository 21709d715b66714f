import { DAY, MINUTE, type Tokens, type User } from '@anteroom/contract';
import { SignJWT } from 'jose';
import { publish } from '../../platform/bus';
import type { Db } from '../../platform/database';
import { rooms } from '../../platform/live';
import type { Context } from '../context';

export async function startSession(
  ctx: Context,
  db: Db,
  user: User,
): Promise<Tokens> {
  const now = ctx.clock.now().getTime();
  const session = await db
    .insertInto('sessions')
    .values({ user_id: user.id, expires_at: new Date(now + 30 * DAY) })
    .returning(['id', 'generation'])
    .executeTakeFirstOrThrow();
  return {
    access_token: await new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(new Date(now + 15 * MINUTE))
      .sign(ctx.keys.accessTokenKey),
    refresh_token: ctx.keys.server.sign(
      'refresh token',
      `${session.id}.${session.generation}`,
    ),
    user,
  };
}

/** Signs a user out everywhere, and closes their sockets. */
export async function endSessions(db: Db, userId: string) {
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await publish(db, [{ kind: 'disconnect', rooms: [rooms.user(userId)] }]);
}
