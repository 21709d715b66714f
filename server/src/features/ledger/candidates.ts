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

const NEARBY_ROWS = 5_000;
/** With this many candidates nearby, reading on costs less than fetching all that the index knows of. */
const WORTH_READING_ON = 17;
const LARGEST_STRETCH = 1_000;
const RECENT_MS = 5 * PERIOD;

const ahead = (db: Db, selection: Selection, stretch: Stretch) =>
  db.selectFrom('visits').where(selection.span).where(isPast(stretch));

/** Finds a page of a common word at once, where the index would hand over much of the archive to be sorted. */
function pickNearby(
  db: Db,
  selection: Selection,
  search: Search,
  stretch: Stretch,
): Picked {
  const nearby = firstOf(ahead(db, selection, stretch).selectAll(), {
    ...stretch,
    size: NEARBY_ROWS,
  });
  return firstOf(
    db
      .selectFrom(nearby.as('visits'))
      .select('visits.id')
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
    db.selectFrom(either.as('visits')).select('visits.id'),
    stretch,
  );
}

const goesBeyondNearby = (db: Db, selection: Selection, stretch: Stretch) =>
  firstOf(ahead(db, selection, stretch), { ...stretch, size: 1 })
    .select('visits.seq')
    .offset(NEARBY_ROWS)
    .executeTakeFirst();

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

  let nearby;
  do {
    nearby = yield* readBy(pickNearby);
    if (!(await goesBeyondNearby(db, selection, stretch))) return;
  } while (nearby.length >= WORTH_READING_ON);

  // A name that turned up nearby has thousands of visits in a large archive, and a page of them in its last months.
  const last = nearby.at(-1);
  if (last && stretch.order === 'newest') {
    const end = last.created_at.getTime();
    const start = end - RECENT_MS;
    yield* readBy(pickByIndex, {
      ...selection,
      where: allOf(
        selection.where,
        visitsWhere('visits.created_at', '>=', new Date(start)),
      ),
      indexed: allOf(selection.indexed, inPeriodsOf(start, end)),
    });
  }
  yield* readBy(pickByIndex);
}
