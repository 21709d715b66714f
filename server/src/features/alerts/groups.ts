import { MINUTE, isAboutGroup } from '@anteroom/contract';
import { sql } from 'kysely';
import { anyOf, type Db } from '../../platform/database';
import type { Context } from '../context';
import type { Sweep } from '../feature';
import { summariseGroup } from '../groups/summary';
import { raiseAlerts, type Cause } from './raise';
import type { Addressed } from './read';

/** A host hears of one group at most this often. */
const GATHER_MS = 3 * MINUTE;

/** Holds back the arrivals of groups whose host was just alerted, and returns the rest. */
export async function gatherArrivals(ctx: Context, trx: Db, causes: Cause[]) {
  const since = new Date(ctx.clock.now().getTime() - GATHER_MS);
  const groupIds = causes.flatMap(cause => cause.subjectId ?? []);
  const gathering = await trx
    .updateTable('alerts')
    .set({ again_at: sql`raised_at + ${GATHER_MS} * interval '1 millisecond'` })
    .where('subject_id', '=', anyOf(groupIds))
    .where('raised_at', '>', since)
    .returning('subject_id')
    .execute();
  return causes.filter(
    cause => !gathering.some(row => row.subject_id === cause.subjectId),
  );
}

export const raiseGathered: Sweep = {
  name: 'gathered arrivals',
  everyMs: 10_000,
  run: ctx =>
    ctx.db.transaction().execute(async trx => {
      const due = await trx
        .updateTable('alerts')
        .set({ again_at: null })
        .where('again_at', '<=', ctx.clock.now())
        .returning('subject_id')
        .execute();
      if (due.length === 0) return;
      const latestArrivals = await trx
        .selectFrom('visits')
        .distinctOn('group_id')
        .select(['id', 'group_id'])
        .where('group_id', '=', anyOf(due.map(row => row.subject_id)))
        .where('checked_in_at', 'is not', null)
        .orderBy('group_id')
        .orderBy('checked_in_at', 'desc')
        .execute();
      await raiseAlerts(
        ctx,
        trx,
        'group_arrived',
        latestArrivals.map(visit => ({ visit, subjectId: visit.group_id })),
      );
    }),
};

/** "9 of 14". Null for an alert that is about no group. */
export async function countGroup(ctx: Context, alert: Addressed) {
  if (!isAboutGroup(alert.kind)) return null;
  const { arrived, guests, overdue } = await summariseGroup(
    ctx,
    ctx.db,
    alert.user,
    alert.subject_id,
  );
  return { arrived, guests, overdue };
}
