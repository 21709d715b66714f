import { isHiddenFromHost } from '@anteroom/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { anyOf, inBatches, type Db } from '../../platform/database';
import { rooms } from '../../platform/live';
import { raiseAlerts } from '../alerts/raise';
import type { Context, Happening, VisitRef } from '../context';
import { REF_COLUMNS } from '../visits/timeline';
import { PRESENT } from './people';
import { announce } from './scope';
import type { RollCallRow } from './tables';

async function addVisits(
  trx: Db,
  { id: roll_call_id, org_id }: RollCallRow,
  visits: VisitRef[],
) {
  for (const batch of inBatches(visits)) {
    await trx
      .insertInto('roll_call_people')
      .values(batch.map(({ id }) => ({ id, org_id, roll_call_id })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

async function alertHosts(
  ctx: Context,
  trx: Db,
  rollCall: RollCallRow,
  visits: VisitRef[],
) {
  const hosted = visits.filter(visit => !isHiddenFromHost(visit));
  await raiseAlerts(
    ctx,
    trx,
    'roll_call',
    hosted.map(visit => ({ visit, subjectId: rollCall.id })),
  );
  await announce(
    trx,
    rollCall,
    hosted.map(visit => rooms.user(visit.host_id)),
  );
}

/** Lists those of the location's visits that meet the condition, and alerts their hosts. */
export async function enlist(
  ctx: Context,
  trx: Db,
  rollCall: RollCallRow,
  condition: Expression<SqlBool>,
) {
  const { id: roll_call_id, org_id } = rollCall;
  const visits = await trx
    .selectFrom('visits')
    .select(REF_COLUMNS)
    .where('org_id', '=', org_id)
    .where('location_id', '=', rollCall.location_id)
    .where(condition)
    .where(
      'id',
      'not in',
      trx
        .selectFrom('roll_call_people')
        .select('id')
        .where('roll_call_id', '=', roll_call_id),
    )
    .execute();
  if (visits.length === 0) return;
  await addVisits(trx, rollCall, visits);
  if (!rollCall.ended_at) await alertHosts(ctx, trx, rollCall, visits);
}

export const amongVisits = (ids: string[]) =>
  sql<SqlBool>`(id = any(${ids}) and status <> 'invited')`;

/**
 * In the building at any time from `from` to `to`. A roll call that was started offline arrives late,
 * when some have left. The bound on `day_at` lets an index find those.
 */
export const presentBetween = (from: Date, to: Date) => sql<SqlBool>`(
  case source when 'walk_in' then created_at else checked_in_at end <= ${to}
  and (status in (${sql.join(PRESENT)})
    or (checked_out_at > ${from} and day_at > ${from}::timestamptz - interval '30 days')))`;

const changesTheList = ({ type, visit, before }: Happening) =>
  visit.status !== before?.status ||
  type === 'host_changed' ||
  type === 'cleared';

/** Whoever arrives during a roll call joins it, and a new host is alerted. Whoever leaves stays listed until marked. */
export async function followArrivals(
  ctx: Context,
  trx: Db,
  happenings: Happening[],
) {
  const moved = happenings.filter(changesTheList).map(({ visit }) => visit);
  if (moved.length === 0) return;
  const open = await trx
    .selectFrom('roll_calls')
    .selectAll()
    .where(
      'location_id',
      '=',
      anyOf([...new Set(moved.map(visit => visit.location_id))]),
    )
    .where('ended_at', 'is', null)
    .execute();
  for (const rollCall of open) {
    const present = moved.filter(
      visit =>
        visit.location_id === rollCall.location_id &&
        PRESENT.includes(visit.status),
    );
    await addVisits(trx, rollCall, present);
    await alertHosts(ctx, trx, rollCall, present);
  }
}
