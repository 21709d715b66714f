import type { Db } from '../../platform/database';
import { allOf, visitsWhere, type Selection } from './filters';
import { readPicked, type Stretch } from './ordering';
import { pickByIndex, pickNearby } from './picks';
import type { Search } from './search';
import { PERIOD, inPeriodsOf } from './search-index';

const LARGEST_STRETCH = 1_000;
/** A few candidates prove false, and spare rows cost less than asking the index again. */
const SPARE_ROWS = 15;

/** The months in which the next stretch should lie, if candidates keep the pace of these. Undefined if that narrows nothing. */
function likelyMonths(
  selection: Selection,
  rows: { created_at: Date }[],
  { order, size }: Stretch,
) {
  const gaps = rows.length - 1;
  if (gaps < 1 || order !== 'newest') return undefined;
  const last = rows.at(-1)!.created_at.getTime();
  const pace = (rows[0]!.created_at.getTime() - last) / gaps;
  // The fewer the rows, the less they tell of the pace.
  const margin = 1 + 4 / Math.sqrt(gaps);
  const start = Math.floor((last - margin * size * pace) / PERIOD) * PERIOD;
  const periods = inPeriodsOf(start, last);
  if (!periods || start <= selection.since) return undefined;
  return {
    ...selection,
    where: allOf(
      selection.where,
      visitsWhere('visits.created_at', '>=', new Date(start)),
    ),
    indexed: allOf(selection.indexed, periods),
  };
}

/** Every row that may match, in order, fetched only as far as the caller reads. */
export async function* readCandidates(
  db: Db,
  selection: Selection,
  search: Search,
  first: Stretch,
) {
  const stretch = { ...first };

  async function* readBy(pick: typeof pickNearby, among = selection) {
    const rows = await readPicked(
      db,
      pick(db, among, search, stretch),
      stretch,
    );
    yield* rows;
    const missing = stretch.size - rows.length;
    stretch.after = rows.at(-1)?.position ?? stretch.after;
    stretch.size = missing
      ? missing + SPARE_ROWS
      : Math.min(2 * stretch.size, LARGEST_STRETCH);
    return { rows, isFull: missing === 0 };
  }

  let read = yield* readBy(pickNearby);
  while (read.isFull) read = yield* readBy(pickNearby);
  do {
    // A name that turns up often has thousands of visits in a large archive, and the index would hand over them all.
    const months = likelyMonths(selection, read.rows, stretch);
    if (months) read = yield* readBy(pickByIndex, months);
    // Only the whole index can tell that nothing is left.
    if (!months || !read.isFull) read = yield* readBy(pickByIndex);
  } while (read.isFull);
}
