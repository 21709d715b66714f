import {
  OPEN_STATUSES,
  addDays,
  localDate,
  startOfDate,
  type Location,
} from '@anteroom/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';

export const ENDED_AT = sql<Date>`coalesce(checked_out_at, scheduled_end, created_at)`;

/** A location's finished visits that still name someone, though `days` whole local days have passed since they ended. */
export function visitsDue(
  db: Db,
  { id, timezone }: Location,
  days: number,
  now: Date,
) {
  const firstKept = addDays(localDate(now, timezone), -days);
  return db
    .selectFrom('visits')
    .where('location_id', '=', id)
    .where('visitor_id', 'is not', null)
    .where('status', 'not in', OPEN_STATUSES)
    .where(ENDED_AT, '<', startOfDate(firstKept, timezone));
}
