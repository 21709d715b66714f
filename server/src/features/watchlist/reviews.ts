import { LIMITS, OPEN_STATUSES } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import type { Handler } from '../feature';
import { findVisit, openVisit, selectVisits } from '../visits/read';
import { readWatchlist, showEntry } from './cache';
import { matchesOf, selectOpenVisits } from './screening';

export const UNREVIEWED = sql<SqlBool>`(visits.held and not visits.refused)`;
/** What one review decides: a series, or else a single visit. */
export const CASE_ID = sql<string>`coalesce(visits.invite_id, visits.id)`;

export const listReviews: Handler<'listReviews'> = async (ctx, { caller }) => {
  const mostUrgent = sql`visits.status = 'invited', visits.day_at, visits.seq`;
  const oneOfEachCase = ctx.db
    .selectFrom('visits')
    .select('id')
    .distinctOn(CASE_ID)
    .where('org_id', '=', caller.org_id)
    .where('status', 'in', OPEN_STATUSES)
    .where(UNREVIEWED)
    .orderBy(CASE_ID)
    .orderBy(mostUrgent);
  const rows = await selectVisits(ctx.db)
    .where('visits.id', 'in', oneOfEachCase)
    .orderBy(mostUrgent)
    .limit(LIMITS.page)
    .execute();
  const cipher = await ctx.keys.of(ctx.db, caller.org_id);
  return { items: rows.map(row => openVisit(cipher, row)), next_cursor: null };
};

export const getReview: Handler<'getReview'> = async (
  ctx,
  { caller, params: { id } },
) => {
  await findVisit(ctx, ctx.db, caller, id);
  const list = await readWatchlist(ctx, ctx.db, caller.org_id);
  const row = await selectOpenVisits(ctx.db, caller.org_id)
    .where('visits.id', '=', id)
    .executeTakeFirst();
  const found = row ? matchesOf(list, row) : [];
  return {
    matches: [...new Set(found.map(match => match.entry))].map(entry => ({
      entry: showEntry(entry),
      grounds: found
        .filter(match => match.entry === entry)
        .map(match => match.ground),
    })),
  };
};
