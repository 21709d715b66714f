import { OPEN_STATUSES } from '@anteroom/contract';
import type { Db } from '../../platform/database';

type Among = { org_id: string; location_id?: string; host_id?: string };

const selectVisitsAmong = (db: Db, among: Among) =>
  db.selectFrom('visits').where(eb => eb.and(among));

/** The visits whose visitor is on site, waiting or invited. */
export const selectOpenVisits = (db: Db, among: Among) =>
  selectVisitsAmong(db, among).where('status', 'in', OPEN_STATUSES);

export async function countOpenVisits(db: Db, among: Among) {
  const { count } = await selectOpenVisits(db, among)
    .select(eb => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function hasVisits(db: Db, among: Among) {
  const found = await selectVisitsAmong(db, among)
    .select('id')
    .limit(1)
    .execute();
  return found.length > 0;
}

/** What hangs on a location or a host. */
export const visitCounts = async (db: Db, among: Among) => ({
  has_visits: await hasVisits(db, among),
  open_visits: await countOpenVisits(db, among),
});
