import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Db } from '../../platform/database';
import { selectVisits } from '../visits/read';

// Neither `created_at` nor `seq` ever changes, so a cursor of the log skips and repeats nothing.
const ORDERS = {
  newest: { by: sql`visits.created_at`, direction: 'desc', later: '<' },
  soonest: { by: sql`visits.day_at`, direction: 'asc', later: '>' },
  latest: {
    // The cancelled dates of a series would else lead the list for up to a year.
    by: sql`case visits.status when 'cancelled' then visits.created_at else visits.day_at end`,
    direction: 'desc',
    later: '<',
  },
} as const;
export type Order = keyof typeof ORDERS;

/** A place in an order. The time is text, as a Date would drop PostgreSQL's microseconds. */
export type Position = [time: string, seq: number];

/** The next `size` visits. */
export interface Stretch {
  order: Order;
  after?: Position;
  size: number;
  skipsDrawings?: boolean;
}

/** A query of visits' `seq`, which the log's indexes hold. */
export type Picked = Expression<{ seq: number }>;

export const ORDER_KEYS = [
  'visits.seq',
  'visits.created_at',
  'visits.day_at',
  'visits.status',
] as const;

export function isPast({ order, after }: Stretch) {
  const { by, later } = ORDERS[order];
  return after
    ? sql<SqlBool>`(${by}, visits.seq) ${sql.raw(later)} (${after[0]}::timestamptz, ${after[1]}::bigint)`
    : sql<SqlBool>`true`;
}

/** Sorts a query of visits, or of their `ORDER_KEYS`, and cuts it to the stretch's size. */
export function firstOf<From, Table extends keyof From, Row>(
  query: SelectQueryBuilder<From, Table, Row>,
  { order, size }: Stretch,
) {
  const { by, direction } = ORDERS[order];
  return query
    .orderBy(by, direction)
    .orderBy(sql.ref('visits.seq'), direction)
    .limit(size);
}

/** The whole rows of the visits picked. Picking them first keeps the joins to one page. */
export function readPicked(db: Db, picked: Picked, stretch: Stretch) {
  const { by } = ORDERS[stretch.order];
  const position = sql<Position>`json_build_array(${by}, visits.seq)`;
  return firstOf(
    selectVisits(db, stretch)
      .select(position.as('position'))
      .where(sql<SqlBool>`visits.seq = any(array${picked})`),
    stretch,
  ).execute();
}
