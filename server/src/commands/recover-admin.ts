import { randomBytes } from 'node:crypto';
import { hashPassword } from '../features/accounts/passwords';
import { endSessions } from '../features/accounts/sessions';
import { recordAudit } from '../features/audit/record';
import type { Clock } from '../platform/clock';
import type { Db } from '../platform/database';
import { StartupError } from '../platform/startup-error';

/** Makes a member of staff an active administrator with a new password. It needs no mail. */
export async function recoverAdmin(db: Db, clock: Clock, email: string) {
  const password = randomBytes(12).toString('base64url');
  const password_hash = await hashPassword(password);
  await db.transaction().execute(async trx => {
    const user = await trx
      .updateTable('users')
      .set({ password_hash, role: 'admin', active: true })
      .where('email', '=', email.trim().toLowerCase())
      .where('password_hash', 'is not', null)
      .returning(['id', 'org_id', 'full_name'])
      .executeTakeFirst();
    if (!user?.org_id) {
      throw new StartupError(`No one has joined an organisation as ${email}.`);
    }
    await endSessions(trx, user.id);
    await trx.deleteFrom('throttles').execute();
    await recordAudit(
      { clock },
      trx,
      { id: null, org_id: user.org_id },
      'admin_recovered',
      {
        id: user.id,
        name: user.full_name,
      },
    );
  });
  return `${email} is an administrator. Sign in with this password, then change it: ${password}`;
}
