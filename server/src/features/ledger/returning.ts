import { fold, searchWords, type Visit } from '@anteroom/contract';
import type { Handler } from '../feature';
import { openVisit, shownTo } from '../visits/read';
import { readCandidates } from './candidates';
import { selectionOf } from './filters';
import { searchFor } from './search';

const MOST_OFFERED = 5;
// Someone who comes daily fills many rows. Typing more of the name reaches whoever lies beyond them.
const MOST_READ = 300;

export const findReturningVisitors: Handler<'findReturningVisitors'> = async (
  ctx,
  { caller, query },
) => {
  const sought = searchWords(query.q);
  if (sought.length === 0) return { items: [], next_cursor: null };
  const cipher = await ctx.keys.of(ctx.db, caller.org_id);
  const search = searchFor(cipher, sought);
  const selection = await selectionOf(ctx, caller, {
    status: ['checked_in', 'checked_out'],
  });
  const rows = readCandidates(ctx.db, selection, search, {
    order: 'newest',
    size: 4 * MOST_OFFERED,
  });

  const latest = new Map<string, Visit>();
  let read = 0;
  for await (const row of rows) {
    const visit = shownTo(caller, openVisit(cipher, row));
    if (visit.visitor && search.matches(visit.visitor.full_name)) {
      const { full_name, company, email } = visit.visitor;
      const person = fold([full_name, company, email].join('\n'));
      if (!latest.has(person)) latest.set(person, visit);
    }
    if (latest.size === MOST_OFFERED || ++read === MOST_READ) break;
  }
  return { items: [...latest.values()], next_cursor: null };
};
