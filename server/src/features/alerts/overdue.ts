import {
  MINUTE,
  localDate,
  startOfDate,
  type CheckedInput,
  type EventChannel,
} from '@anteroom/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import type { Context, Member } from '../context';
import type { Sweep } from '../feature';
import { ASKED_IF_LEFT, selectOverdueGuests } from '../groups/overdue';
import { claimVisit, moveVisits } from '../visits/change';
import { checkoutMove } from '../visits/checkout';
import { findVisit, showVisit } from '../visits/read';

/** But a group is never split, or its host would be asked twice. */
const MOST_AT_ONCE = 1_000;

/** Locks the overdue guests of a visit's group in the order of every bulk change. Gives the last to arrive first. */
async function lockGroupOf(ctx: Context, trx: Db, host: Member, id: string) {
  const { row } = await findVisit(ctx, trx, host, id);
  if (!row.group_id) return [];
  const guests = selectOverdueGuests(trx, host, row.group_id);
  await guests.orderBy('seq').forNoKeyUpdate().execute();
  const locked = await guests.orderBy('day_at', 'desc').execute();
  return locked.map(guest => guest.id);
}

export const sayLeft = (
  ctx: Context,
  member: Member,
  visitId: string,
  { left_at, whole_group }: CheckedInput<'confirmLeft'>['body'],
  channel?: EventChannel,
) =>
  ctx.db.transaction().execute(async trx => {
    // A time that is after the last arrival is after every other.
    const [lastId = visitId, ...otherIds] = whole_group
      ? await lockGroupOf(ctx, trx, member, visitId)
      : [];
    const claim = await claimVisit(ctx, trx, member, lastId, 'confirm_left');
    await moveVisits(
      ctx,
      trx,
      { ids: [lastId, ...otherIds], from: ['checked_in'] },
      {
        ...checkoutMove(claim, left_at),
        channel,
        actorId: member.id,
        at: claim.now,
      },
    );
    return showVisit(ctx, trx, member, visitId);
  });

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
      and not ${ASKED_IF_LEFT}
    order by coalesce(visits.group_id, visits.id)
    fetch first ${MOST_AT_ONCE} rows with ties`.execute(trx);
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
