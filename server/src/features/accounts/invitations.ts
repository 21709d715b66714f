import { anyOf, violates, type Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import type { Context } from '../context';
import { queueJobs, type Handler } from '../feature';
import { auditAccount } from './audit';
import { staffInvitationMail } from './code-mail';
import { issueCodes, redeemCode, wrongCode } from './codes';
import { admitUser } from './sign-in';
import { ONE_ACCOUNT_AN_ADDRESS, USER_COLUMNS } from './users';

/** Mails a new invitation code to each of these users who has not joined. Their earlier codes stop working. */
export async function inviteStaff(
  ctx: Context,
  trx: Db,
  userIds: readonly string[],
) {
  const invited = await trx
    .selectFrom('users')
    .select(['id as user_id', 'email'])
    .where('id', '=', anyOf(userIds))
    .where('password_hash', 'is', null)
    .execute();
  const codeIds = await issueCodes(ctx, trx, 'invitation', invited);
  await queueJobs(
    ctx,
    trx,
    staffInvitationMail,
    codeIds.map(code_id => ({ code_id })),
  );
}

export const acceptInvitation: Handler<'acceptInvitation'> = (ctx, { body }) =>
  redeemCode(
    ctx,
    'invitation',
    body,
    async (trx, { password_hash, user_id }) => {
      // An account that never got as far as an organisation gives way.
      await trx
        .deleteFrom('users')
        .where('email', '=', body.email)
        .where('org_id', 'is', null)
        .execute();
      const user = await trx
        .updateTable('users')
        .set({ password_hash, language: body.language })
        .where('id', '=', user_id)
        .where('active', '=', true)
        .where('password_hash', 'is', null)
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow(wrongCode)
        .catch((error: unknown) => {
          // Only the owner of the mailbox gets this far.
          throw violates(error, ONE_ACCOUNT_AN_ADDRESS)
            ? new Refusal('email_in_use')
            : error;
        });
      await auditAccount(ctx, trx, user, 'staff_joined');
      return admitUser(ctx, trx, user, body.keep_signed_in);
    },
  );
