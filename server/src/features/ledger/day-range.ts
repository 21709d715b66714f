import {
  datesOfPeriod,
  endOfDate,
  localDate,
  rangeProblems,
  startOfDate,
  type VisitFilters,
} from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database';
import { invalidInput, notFound } from '../../platform/http';
import type { Context } from '../context';
import { inPeriodsOf } from './search-index';

const FIRST_DATE = '1900-01-01';
const LAST_DATE = '9999-12-31';

/** One location, or all of an organisation's, grouped by timezone. */
export async function findZones(db: Db, orgId: string, locationId?: string) {
  const zones = await db
    .selectFrom('locations')
    .select(['timezone', sql<string[]>`array_agg(id)`.as('locationIds')])
    .where(({ and }) => and({ org_id: orgId, id: locationId }))
    .groupBy('timezone')
    .execute();
  if (locationId && zones.length === 0) throw notFound();
  return zones;
}

/** The least and the most milliseconds by which any visit's day follows its creation. */
function findNotice(db: Db, orgId: string) {
  const inMs = (end: 'min' | 'max') =>
    sql<number>`coalesce(1000 * date_part('epoch', ${sql.raw(end)}(day_at - created_at)), 0)`;
  return db
    .selectFrom('visits')
    .select([inMs('min').as('least'), inMs('max').as('most')])
    .where('org_id', '=', orgId)
    .executeTakeFirstOrThrow();
}

const within = (column: string, start: number, end: number) =>
  sql<SqlBool>`(${sql.ref(column)} >= ${new Date(Math.floor(start))}
    and ${sql.ref(column)} < ${new Date(Math.ceil(end))})`;

/**
 * The filters' dates as conditions. `exact` reads them in each location's timezone. `span` is a little wider,
 * and takes an index in the log's order straight to that part of the archive.
 */
export async function dayRange(
  ctx: Context,
  orgId: string,
  { period, from, to, location_id }: VisitFilters,
) {
  if (!period && !from && !to) return undefined;
  const problems = rangeProblems({ from, to });
  if (problems) throw invalidInput(problems);
  const [zones, notice] = await Promise.all([
    findZones(ctx.db, orgId, location_id),
    findNotice(ctx.db, orgId),
  ]);
  if (zones.length === 0) return undefined;

  const ranges = zones.map(({ timezone, locationIds }) => {
    const dates = period
      ? datesOfPeriod(period, localDate(ctx.clock.now(), timezone))
      : { from: from ?? FIRST_DATE, to: to ?? LAST_DATE };
    return {
      locationIds,
      start: startOfDate(dates.from, timezone).getTime(),
      end: endOfDate(dates.to, timezone).getTime(),
    };
  });
  const first = Math.min(...ranges.map(range => range.start));
  const last = Math.max(...ranges.map(range => range.end));
  const created = [first - notice.most, last - notice.least] as const;
  const byZone = ranges.map(
    ({ locationIds, start, end }) =>
      sql`when visits.location_id = any(${locationIds}) then ${within('visits.day_at', start, end)}`,
  );
  return {
    exact: sql<SqlBool>`case ${sql.join(byZone, sql` `)} end`,
    span: sql<SqlBool>`(${within('visits.day_at', first, last)}
      and ${within('visits.created_at', ...created)})`,
    since: created[0],
    indexed: inPeriodsOf(...created),
  };
}
