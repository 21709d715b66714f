import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database';
import type { Selection } from './filters';
import {
  ORDER_KEYS,
  firstOf,
  isPast,
  readPicked,
  type Picked,
  type Stretch,
} from './ordering';
import { candidatesOf, type Search } from './search';

const NEARBY_ROWS = 5_000;
/** With this many candidates nearby, reading on costs less than fetching all that the index knows of. */
const WORTH_READING_ON = 17;
const LARGEST_STRETCH = 1_000;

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
  const rest = db
    .selectFrom('visits')
    .select(ORDER_KEYS)
    .where(selection.where)
    .where(isPast(stretch));
  // IS TRUE keeps the planner from a worse way into the index.
  // OFFSET 0 hides the order and limit from the planner, which would else walk the whole log in hope of a match.
  const byVisitor = rest
    .where(selection.indexed)
    .where(search.indexed)
    .where(sql<SqlBool>`(${search.byVisitor}) is true`)
    .offset(0);
  const byHost = firstOf(rest.where(search.byHost), stretch);
  const either = db
    .selectFrom(
      firstOf(db.selectFrom(byVisitor.as('visits')).selectAll(), stretch).as(
        'visits',
      ),
    )
    .selectAll()
    .union(db.selectFrom(byHost.as('visits')).selectAll());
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

/** Every row that may match, in order, fetched only as far as the caller reads. */
export async function* readCandidates(
  db: Db,
  selection: Selection,
  search: Search,
  first: Stretch,
) {
  const stretch = { ...first };
  let pick = pickNearby;
  for (;;) {
    const picked = pick(db, selection, search, stretch);
    const rows = await readPicked(db, picked, stretch);
    yield* rows;
    if (rows.length === stretch.size) {
      stretch.size = Math.min(2 * stretch.size, LARGEST_STRETCH);
    } else if (
      pick === pickByIndex ||
      !(await goesBeyondNearby(db, selection, stretch))
    ) {
      return;
    } else if (rows.length < WORTH_READING_ON) {
      pick = pickByIndex;
    }
    stretch.after = rows.at(-1)?.position ?? stretch.after;
  }
}
