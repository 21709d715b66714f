import type { User } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import type { Context } from '../context';
import type { Handler } from '../feature';
import { auditAccount } from './audit';
import { tryPassword } from './password-checks';
import { startSession } from './sessions';
import { forgetTries, sourceOf, throttleOn } from './throttle';
import { selectAccount } from './users';

/** Lets in someone who has just proved who they are, by password or by mailed code. */
export async function admitUser(
  ctx: Context,
  trx: Db,
  user: User,
  keepSignedIn: boolean,
) {
  await forgetTries(trx, throttleOn(ctx, 'signInByAccount', user.email));
  await auditAccount(ctx, trx, user, 'signed_in');
  return startSession(ctx, trx, user, keepSignedIn);
}

const invalidCredentials = () => new Refusal('invalid_credentials');

export const signIn: Handler<'signIn'> = async (ctx, { body, request }) => {
  const activeAccount = (db: Db) =>
    selectAccount(db, body.email).where('active', '=', true);
  const account = await activeAccount(ctx.db)
    .select('password_hash')
    .executeTakeFirst();
  const passwordHash = account?.password_hash ?? null;
  const throttles = [
    throttleOn(ctx, 'signInByAccount', body.email),
    throttleOn(ctx, 'signInBySource', sourceOf(request.ip)),
  ];
  if (!(await tryPassword(ctx, throttles, passwordHash, body.password))) {
    // Not awaited, or the reply's speed would tell that the account exists.
    if (account)
      auditAccount(ctx, ctx.db, account, 'sign_in_failed').catch(err =>
        ctx.log.warn({ err }, 'a failed sign-in went unrecorded'),
      );
    throw invalidCredentials();
  }

  return ctx.db.transaction().execute(async trx => {
    // The password may have been changed while it was being checked.
    const user = await activeAccount(trx)
      .where('password_hash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(invalidCredentials);
    return admitUser(ctx, trx, user, body.keep_signed_in);
  });
};
