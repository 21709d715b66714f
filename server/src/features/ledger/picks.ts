import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database';
import { allOf, type Selection } from './filters';
import {
  ORDER_KEYS,
  firstOf,
  isPast,
  type Picked,
  type Stretch,
} from './ordering';
import { candidatesOf, type Search } from './search';

/** Adjacent rows share their pages, so more of them are read in the same time. */
const NEARBY_ROWS = { adjacent: 2_000, scattered: 500 };

/** Finds a page of a common word at once, where the index would hand over much of the archive to be sorted. */
export function pickNearby(
  db: Db,
  selection: Selection,
  search: Search,
  stretch: Stretch,
): Picked {
  const nearby = firstOf(
    db
      .selectFrom('visits')
      .selectAll()
      .where(selection.span)
      .where(isPast(stretch)),
    {
      ...stretch,
      size: NEARBY_ROWS[selection.isScattered ? 'scattered' : 'adjacent'],
    },
  );
  return firstOf(
    db
      .selectFrom(nearby.as('visits'))
      .select('visits.seq')
      .where(selection.where)
      .where(candidatesOf(search)),
    stretch,
  );
}

export function pickByIndex(
  db: Db,
  selection: Selection,
  search: Search,
  stretch: Stretch,
): Picked {
  const keys = db.selectFrom('visits').select(ORDER_KEYS);
  const rest = allOf(selection.where, isPast(stretch));
  // IS TRUE leaves the planner no index but the search's own.
  // OFFSET 0 hides the order and limit from it, or it would walk the whole log in hope of a match.
  const byVisitor = keys
    .where(selection.indexed)
    .where(search.indexed)
    .where(sql<SqlBool>`${allOf(rest, search.byVisitor)} is true`)
    .offset(0);
  // Host by host, as their index gives no order across several.
  const byHost = db
    .selectFrom(sql`unnest(${search.hostIds}::uuid[])`.as('sought_host'))
    .crossJoinLateral(
      firstOf(
        keys
          .where(rest)
          .where('visits.host_id', '=', sql.ref<string>('sought_host')),
        stretch,
      ).as('visits'),
    )
    .selectAll('visits');
  const either = db
    .selectFrom(
      firstOf(db.selectFrom(byVisitor.as('visits')).selectAll(), stretch).as(
        'visits',
      ),
    )
    .selectAll()
    .union(byHost);
  return firstOf(
    db.selectFrom(either.as('visits')).select('visits.seq'),
    stretch,
  );
}
