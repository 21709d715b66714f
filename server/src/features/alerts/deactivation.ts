import type { Db } from '../../platform/database';
import type { Context } from '../context';
import { raiseAlerts } from './raise';

/** Ends the links in every alert that a person was mailed. */
export const dropAlertsOf = (trx: Db, userId: string) =>
  trx.deleteFrom('alerts').where('user_id', '=', userId).execute();

/** Ends a deactivated person's e-mail links for good, and asks the administrators about whoever waits for them. */
export async function passAlertsToAdmins(
  ctx: Context,
  trx: Db,
  orgId: string,
  userId: string,
) {
  await dropAlertsOf(trx, userId);
  const waiting = await trx
    .selectFrom('visits')
    .select('id')
    .where('org_id', '=', orgId)
    .where('status', '=', 'pending')
    .where('host_id', '=', userId)
    .where('held', '=', false)
    .execute();
  await raiseAlerts(
    ctx,
    trx,
    'escalated',
    waiting.map(visit => ({ visit })),
  );
}
