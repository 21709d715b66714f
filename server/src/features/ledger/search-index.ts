import { DAY, type VisitStatus } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';

// Conditions worded as the index `visits_search` is, which PostgreSQL needs in order to use it.

export const holdsTerms = (terms: number[]) =>
  sql<SqlBool>`visits.search_terms @> ${terms}`;

export const hasLocationOrHost = (ids: string[]) =>
  sql<SqlBool>`array[visits.location_id, visits.host_id] && ${ids}`;

export const hasStatus = (statuses: VisitStatus[]) =>
  sql<SqlBool>`array[visits.status] && ${statuses}`;

export const PERIOD = 30 * DAY;
/** More would narrow a search too little to pay for their look-ups. */
const MOST_PERIODS = 15;

/** The visits of the 30-day periods in which all that were created between these times lie. */
export function inPeriodsOf(fromMs: number, toMs: number) {
  const first = Math.floor(fromMs / PERIOD);
  const length = Math.floor(toMs / PERIOD) - first + 1;
  if (length > MOST_PERIODS) return undefined;
  const periods = Array.from({ length }, (_, nth) => first + nth);
  const seconds = sql`date_part('epoch', visits.created_at at time zone 'UTC')`;
  return sql<SqlBool>`array[floor(${seconds} / ${sql.lit(PERIOD / 1000)})::integer] && ${periods}`;
}
