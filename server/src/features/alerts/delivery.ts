import type { EventChannel } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import type { Context } from '../context';
import { moveVisits } from '../visits/change';
import { KINDS } from './kinds';
import type { AlertRow } from './tables';

/** Undefined if the visit has gone to another host, of whom this alert says nothing. */
const lockHostedVisit = (trx: Db, alert: AlertRow) =>
  trx
    .selectFrom('visits')
    .select('unreachable')
    .where('id', '=', alert.visit_id)
    .where('host_id', '=', alert.user_id)
    .forNoKeyUpdate()
    .executeTakeFirst();

/** Shows the desk that an alert got through. */
export async function recordDelivery(
  ctx: Context,
  alert: AlertRow,
  channel: EventChannel,
) {
  if (!KINDS[alert.kind].onTimeline) return;
  await ctx.db.transaction().execute(async trx => {
    const visit = await lockHostedVisit(trx, alert);
    if (!visit) return;
    await trx
      .updateTable('alerts')
      .set({ reached: true })
      .where('id', '=', alert.id)
      .execute();
    await moveVisits(
      ctx,
      trx,
      { ids: [alert.visit_id], from: ['pending', 'checked_in'] },
      {
        event: 'notified',
        channel,
        actorId: null,
        set: visit.unreachable ? { unreachable: false } : undefined,
      },
    );
  });
}

/** After a failed mail: tells the desk to call, unless a device was reached. */
export async function recordFailedMail(ctx: Context, alert: AlertRow) {
  if (!KINDS[alert.kind].onTimeline) return;
  await ctx.db.transaction().execute(async trx => {
    if (!(await lockHostedVisit(trx, alert))) return;
    const latest = await trx
      .selectFrom('alerts')
      .select('reached')
      .where('id', '=', alert.id)
      .executeTakeFirst();
    if (latest?.reached) return;
    await moveVisits(
      ctx,
      trx,
      { ids: [alert.visit_id], from: ['pending', 'checked_in'] },
      { event: 'unreachable', actorId: null, set: { unreachable: true } },
    );
  });
}
