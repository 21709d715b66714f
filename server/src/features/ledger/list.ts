import type { Visit } from '@anteroom/contract';
import { readCursor, toPage } from '../cursor';
import type { Handler } from '../feature';
import { openVisit, shownTo } from '../visits/read';
import { readCandidates } from './candidates';
import { selectionOf } from './filters';
import { firstOf, isPast, readPicked, type Position } from './ordering';
import { prepareSearch } from './search';

export const listVisits: Handler<'listVisits'> = async (
  ctx,
  { caller, query },
) => {
  const { db } = ctx;
  const list = `visits:${query.order}`;
  const stretch = {
    order: query.order,
    after: readCursor<Position>(ctx, list, query.cursor),
    size: query.limit + 1,
    skipsDrawings: query.omit === 'answers',
  };
  const cipher = await ctx.keys.of(db, caller.org_id);
  const [selection, search] = await Promise.all([
    selectionOf(ctx, caller, query),
    prepareSearch(db, cipher, caller.org_id, query.q),
  ]);
  const selected = db
    .selectFrom('visits')
    .select('visits.seq')
    .where(selection.where)
    .where(isPast(stretch));
  const rows = search
    ? readCandidates(db, selection, search, stretch)
    : await readPicked(db, firstOf(selected, stretch), stretch);

  const found: { visit: Visit; position: Position }[] = [];
  for await (const row of rows) {
    const visit = shownTo(caller, openVisit(cipher, row));
    if (query.omit === 'answers') visit.answers = {};
    const { visitor, host } = visit;
    if (
      !search ||
      search.matches(visitor?.full_name, visitor?.company, host.full_name)
    ) {
      found.push({ visit, position: row.position });
    }
    if (found.length === stretch.size) break;
  }
  const page = toPage(ctx, list, found, query.limit, each => each.position);
  return { ...page, items: page.items.map(each => each.visit) };
};
