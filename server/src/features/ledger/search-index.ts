import { DAY, type VisitStatus } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';

// Conditions worded as the index `visits_search` is, which PostgreSQL needs in order to use it.

export const holdsTerms = (terms: number[]) =>
  sql<SqlBool>`visits.search_terms @> ${terms}`;

export const hasLocationOrHost = (ids: string[]) =>
  sql<SqlBool>`array[visits.location_id, visits.host_id] && ${ids}`;

export const hasStatus = (statuses: VisitStatus[]) =>
  sql<SqlBool>`array[visits.status] && ${statuses}`;

const PERIOD = 30 * DAY;

/** The 30-day periods that lead up to and include `time`: where they begin, and the visits created in them. */
export function periodsUpTo(time: Date, count: number) {
  const first = Math.floor(time.getTime() / PERIOD) + 1 - count;
  const periods = Array.from({ length: count }, (_, nth) => first + nth);
  const seconds = sql`date_part('epoch', visits.created_at at time zone 'UTC')`;
  return {
    start: new Date(first * PERIOD),
    indexed: sql<SqlBool>`array[floor(${seconds} / ${sql.lit(PERIOD / 1000)})::integer] && ${periods}`,
  };
}
