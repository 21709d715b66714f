import { Refusal } from '../../platform/http';
import type { Handler } from '../feature';
import { auditAccount } from './audit';
import { redeemCode, wrongCode } from './codes';
import { confirmPassword } from './password-checks';
import { hashPassword } from './passwords';
import { requestCode } from './request-code';
import { endSessions } from './sessions';
import { admitUser } from './sign-in';
import { USER_COLUMNS } from './users';

export const forgotPassword: Handler<'forgotPassword'> = (
  ctx,
  { body, request },
) => requestCode(ctx, 'reset', body, request.ip);

export const resetPassword: Handler<'resetPassword'> = (ctx, { body }) =>
  redeemCode(ctx, 'reset', body, async (trx, { password_hash }) => {
    const user = await trx
      .updateTable('users')
      .set({ password_hash })
      .where('email', '=', body.email)
      .where('password_hash', 'is not', null)
      .where('active', '=', true)
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow(wrongCode);
    await endSessions(trx, user.id);
    await auditAccount(ctx, trx, user, 'password_reset');
    return admitUser(ctx, trx, user, body.keep_signed_in);
  });

export const changePassword: Handler<'changePassword'> = async (
  ctx,
  { body, caller },
) => {
  await confirmPassword(ctx, caller, body.password);
  const password_hash = await hashPassword(body.new_password);
  await ctx.db.transaction().execute(async trx => {
    await trx
      .updateTable('users')
      .set({ password_hash })
      .where('id', '=', caller.id)
      .execute();
    // A reset that signed this device out a moment ago must not be overwritten.
    await trx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.session_id)
      .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
    await endSessions(trx, caller.id, caller.session_id);
    await auditAccount(ctx, trx, caller, 'password_changed');
  });
};
