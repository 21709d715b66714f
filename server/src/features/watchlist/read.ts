import { matchesSearch } from '@anteroom/contract';
import { notFound } from '../../platform/http';
import type { Context } from '../context';
import { readCursor, toPage } from '../cursor';
import type { Handler } from '../feature';
import { readWatchlist, showEntry } from './cache';

const LIST = 'watchlist';

export async function findEntry(ctx: Context, orgId: string, id: string) {
  const entry = (await readWatchlist(ctx, ctx.db, orgId)).entries.get(id);
  if (!entry) throw notFound();
  return showEntry(entry);
}

export const listWatchlist: Handler<'listWatchlist'> = async (
  ctx,
  { caller, query: { q, cursor, limit } },
) => {
  const after = readCursor<string>(ctx, LIST, cursor) ?? '';
  const { entries } = await readWatchlist(ctx, ctx.db, caller.org_id);
  const found = [...entries.values()]
    .filter(
      ({ order, full_name, aliases, email }) =>
        order > after && (!q || matchesSearch(q, full_name, email, ...aliases)),
    )
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  const page = toPage(ctx, LIST, found, limit, entry => entry.order);
  return { ...page, items: page.items.map(showEntry) };
};
