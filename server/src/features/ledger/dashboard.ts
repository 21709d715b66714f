import { addDays, localDate, startOfDate } from '@anteroom/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import type { Handler } from '../feature';
import { findZones } from './day-range';
import { readFeed } from './feed';

const CHART_DAYS = 7;

/** One local date of the locations that share a timezone. */
interface ZoneDay {
  location_ids: string[];
  date: string;
  is_today: boolean;
  starts: Date;
  ends: Date;
}

interface DayCounts extends Pick<ZoneDay, 'date' | 'is_today'> {
  check_ins: number;
  on_site: number;
  pending: number;
  expected: number;
}

/** Each count reads one short run of a partial index, so the size of the archive does not matter. */
async function countDays(db: Db, orgId: string, days: ZoneDay[]) {
  const visits = sql`select count(*) from visits where location_id = any(location_ids)`;
  const now = sql`${visits} and org_id = ${orgId} and is_today`;
  const { rows } = await sql<DayCounts>`
    select date, is_today,
      (${visits} and checked_in_at >= starts and checked_in_at < ends) as check_ins,
      (${now} and status = 'checked_in') as on_site,
      (${now} and status = 'pending') as pending,
      (${now} and status = 'invited' and day_at >= starts and day_at < ends) as expected
    from json_to_recordset(${JSON.stringify(days)})
      as days (location_ids uuid[], date text, is_today boolean, starts timestamptz, ends timestamptz)
  `.execute(db);
  return rows;
}

const sum = (
  rows: DayCounts[],
  count: Exclude<keyof DayCounts, keyof ZoneDay>,
) => rows.reduce((total, row) => total + row[count], 0);

export const getDashboard: Handler<'getDashboard'> = async (
  ctx,
  { caller, query },
) => {
  const now = ctx.clock.now();
  const found = await findZones(ctx.db, caller.org_id, query.location_id);
  const zones = found.map(zone => ({
    ...zone,
    today: localDate(now, zone.timezone),
  }));
  const lastDate =
    zones
      .map(zone => zone.today)
      .sort()
      .at(-1) ?? localDate(now, 'UTC');
  const dates = Array.from({ length: CHART_DAYS }, (_, at) =>
    addDays(lastDate, at + 1 - CHART_DAYS),
  );
  const bounds = [...dates, addDays(lastDate, 1)];
  const days = zones.flatMap(({ timezone, today, locationIds }) => {
    const midnights = bounds.map(date => startOfDate(date, timezone));
    return dates.map((date, at) => ({
      location_ids: locationIds,
      date,
      is_today: date === today,
      starts: midnights[at]!,
      ends: midnights[at + 1]!,
    }));
  });

  const [counts, feed] = await Promise.all([
    countDays(ctx.db, caller.org_id, days),
    readFeed(
      ctx,
      caller.org_id,
      zones.flatMap(zone => zone.locationIds),
    ),
  ]);
  const todays = counts.filter(day => day.is_today);
  return {
    on_site: sum(todays, 'on_site'),
    checked_in_today: sum(todays, 'check_ins'),
    pending: sum(todays, 'pending'),
    expected_today: sum(todays, 'expected'),
    days: dates.map(date => ({
      date,
      count: sum(
        counts.filter(day => day.date === date),
        'check_ins',
      ),
    })),
    feed,
  };
};
