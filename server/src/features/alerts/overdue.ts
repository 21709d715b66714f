import {
  MINUTE,
  localDate,
  startOfDate,
  type EventChannel,
} from '@anteroom/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import type { Context, Member } from '../context';
import type { Sweep } from '../feature';
import { changeVisit, moveVisits } from '../visits/change';
import { checkoutMove } from '../visits/checkout';

const MOST_AT_ONCE = 1_000;

export const sayLeft = (
  ctx: Context,
  member: Member,
  visitId: string,
  leftAt?: string,
  channel?: EventChannel,
) =>
  changeVisit(ctx, member, visitId, 'confirm_left', claim => ({
    ...checkoutMove(claim, leftAt),
    channel,
  }));

async function findUnasked(trx: Db, now: Date) {
  const inUse = await trx
    .selectFrom('locations')
    .select('timezone')
    .distinct()
    .execute();
  const zones = inUse.map(location => location.timezone);
  const midnights = zones.map(zone => startOfDate(localDate(now, zone), zone));
  const { rows } = await sql<{ id: string }>`
    select visits.id from visits
    join locations on locations.id = visits.location_id
    join unnest(${zones}::text[], ${midnights}::timestamptz[]) today (timezone, began) using (timezone)
    where visits.status = 'checked_in' and visits.checked_in_at < today.began
      and exists (select from users where id = visits.host_id and active)
      and not exists (select from visit_events where visit_id = visits.id and type = 'asked_if_left')
    limit ${MOST_AT_ONCE}`.execute(trx);
  return rows.map(visit => visit.id);
}

export const askAboutOverdue: Sweep = {
  name: 'forgotten checkouts',
  everyMs: MINUTE,
  run: ctx =>
    ctx.db.transaction().execute(async trx => {
      // Asking changes no row that a second process could wait on.
      await sql`select pg_advisory_xact_lock(hashtext('forgotten checkouts'))`.execute(
        trx,
      );
      const ids = await findUnasked(trx, ctx.clock.now());
      await moveVisits(
        ctx,
        trx,
        { ids, from: ['checked_in'] },
        { event: 'asked_if_left', actorId: null },
      );
    }),
};
