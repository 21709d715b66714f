import { MINUTE } from '@anteroom/contract';
import type { Context } from '../context';
import type { Sweep } from '../feature';
import { openEntry, type Entry } from './cache';
import { Matcher } from './matching/matcher';
import { holdMatching, selectOpenVisits } from './screening';

/** Holds the open visits that a new or changed entry matches. It has its own transaction, so that no desk waits for it. */
export const checkOpenVisits = (ctx: Context, entryId: string) =>
  ctx.db.transaction().execute(async trx => {
    const row = await trx
      .updateTable('watchlist_entries')
      .set({ visits_checked: true })
      .where('id', '=', entryId)
      .where('visits_checked', '=', false)
      .returningAll()
      .executeTakeFirst();
    if (!row) return;
    const cipher = await ctx.keys.of(trx, row.org_id);
    const entry = openEntry(cipher, row);
    if (!entry) return;
    const matcher = new Matcher<Entry>();
    matcher.add(entry);
    const visits = selectOpenVisits(trx, row.org_id);
    await holdMatching(ctx, trx, { cipher, matcher }, visits);
  });

/** Finishes for a process that stopped between storing an entry and checking the open visits. */
export const finishChecks: Sweep = {
  name: 'unchecked watchlist entries',
  everyMs: MINUTE / 4,
  async run(ctx) {
    const unchecked = await ctx.db
      .selectFrom('watchlist_entries')
      .select('id')
      .where('visits_checked', '=', false)
      .execute();
    for (const { id } of unchecked) await checkOpenVisits(ctx, id);
  },
};
