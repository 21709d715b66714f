import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database';
import { allOf, visitsWhere, type Selection } from './filters';
import {
  ORDER_KEYS,
  firstOf,
  isPast,
  readPicked,
  type Picked,
  type Stretch,
} from './ordering';
import { candidatesOf, type Search } from './search';
import { PERIOD, inPeriodsOf } from './search-index';

const NEARBY_ROWS = 2_000;
const LARGEST_STRETCH = 1_000;
const PACE_MARGIN = 3;
/** A few candidates prove false, and spare rows cost less than asking the index again. */
const SPARE_ROWS = 15;

/** Finds a page of a common word at once, where the index would hand over much of the archive to be sorted. */
function pickNearby(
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
    { ...stretch, size: NEARBY_ROWS },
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

function pickByIndex(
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

/** The months in which a page of further candidates should lie, if they keep the pace of these. */
function likelyMonths(selection: Selection, times: number[], size: number) {
  const last = times.at(-1)!;
  const gap = (times[0]! - last) / (times.length - 1);
  const start = Math.floor((last - PACE_MARGIN * size * gap) / PERIOD) * PERIOD;
  const periods = inPeriodsOf(start, last);
  return (
    periods && {
      ...selection,
      where: allOf(
        selection.where,
        visitsWhere('visits.created_at', '>=', new Date(start)),
      ),
      indexed: allOf(selection.indexed, periods),
    }
  );
}

/** Every row that may match, in order, fetched only as far as the caller reads. Each way of picking looks further than the last. */
export async function* readCandidates(
  db: Db,
  selection: Selection,
  search: Search,
  first: Stretch,
) {
  const stretch = { ...first };

  /** Reads on until a stretch falls short, and returns that one. */
  async function* readBy(pick: typeof pickNearby, among = selection) {
    for (;;) {
      const picked = pick(db, among, search, stretch);
      const rows = await readPicked(db, picked, stretch);
      yield* rows;
      stretch.after = rows.at(-1)?.position ?? stretch.after;
      if (rows.length < stretch.size) return rows;
      stretch.size = Math.min(2 * stretch.size, LARGEST_STRETCH);
    }
  }

  const nearby = yield* readBy(pickNearby);
  stretch.size += SPARE_ROWS;
  // A name that turns up nearby has thousands of visits in a large archive, and the index would hand over them all.
  if (nearby.length > 1 && stretch.order === 'newest') {
    const times = nearby.map(row => row.created_at.getTime());
    const months = likelyMonths(selection, times, stretch.size);
    if (months) yield* readBy(pickByIndex, months);
  }
  yield* readBy(pickByIndex);
}
