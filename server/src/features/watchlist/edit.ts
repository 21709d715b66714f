import { randomUUID } from 'node:crypto';
import type { Listing } from '@anteroom/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/http';
import { recordAudit } from '../audit/record';
import type { Context } from '../context';
import { changedKeys } from '../edits';
import type { Handler } from '../feature';
import { lockWatchlist } from './lock';
import { checkOpenVisits } from './open-visits';
import { findEntry } from './read';

const whole = (given: Listing, before?: Listing): Listing => ({
  ...given,
  email: given.email ?? null,
  id_number:
    given.id_number === undefined
      ? (before?.id_number ?? null)
      : given.id_number,
});

async function claimEntry(ctx: Context, trx: Db, orgId: string, id: string) {
  // The row first: waiting for it with the list locked would keep the desks waiting too.
  const row = await trx
    .selectFrom('watchlist_entries')
    .select('details_encrypted')
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!row?.details_encrypted) throw notFound();
  await lockWatchlist(trx, orgId);
  const cipher = await ctx.keys.of(trx, orgId);
  return {
    before: cipher.open<Listing>(id, row.details_encrypted),
    rewrite: (listing: Listing | null) =>
      trx
        .updateTable('watchlist_entries')
        .set({
          details_encrypted: listing && cipher.seal(id, listing),
          visits_checked: listing === null,
          revision: sql`default`,
        })
        .where('id', '=', id)
        .execute(),
  };
}

export const addToWatchlist: Handler<'addToWatchlist'> = async (
  ctx,
  { caller, body },
) => {
  const { org_id } = caller;
  const id = randomUUID();
  const cipher = await ctx.keys.of(ctx.db, org_id);
  await ctx.db.transaction().execute(async trx => {
    await lockWatchlist(trx, org_id);
    await trx
      .insertInto('watchlist_entries')
      .values({
        id,
        org_id,
        details_encrypted: cipher.seal(id, whole(body)),
        created_at: ctx.clock.now(),
      })
      .execute();
    await recordAudit(ctx, trx, caller, 'watchlist_added', { id });
  });
  await checkOpenVisits(ctx, id);
  return findEntry(ctx, org_id, id);
};

export const changeWatchlistEntry: Handler<'changeWatchlistEntry'> = async (
  ctx,
  { caller, params: { id }, body },
) => {
  await ctx.db.transaction().execute(async trx => {
    const { before, rewrite } = await claimEntry(ctx, trx, caller.org_id, id);
    const listing = whole(body, before);
    const changed = changedKeys(before, listing);
    if (changed.length === 0) return;
    await rewrite(listing);
    await recordAudit(ctx, trx, caller, 'watchlist_changed', { id, changed });
  });
  await checkOpenVisits(ctx, id);
  return findEntry(ctx, caller.org_id, id);
};

export const removeFromWatchlist: Handler<'removeFromWatchlist'> = (
  ctx,
  { caller, params: { id } },
) =>
  ctx.db.transaction().execute(async trx => {
    const { rewrite } = await claimEntry(ctx, trx, caller.org_id, id);
    await rewrite(null);
    await recordAudit(ctx, trx, caller, 'watchlist_removed', { id });
  });
