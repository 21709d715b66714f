import { setImmediate } from 'node:timers/promises';
import { fold, type Listing, type WatchlistEntry } from '@anteroom/contract';
import type { Selectable } from 'kysely';
import type { Cipher } from '../../platform/crypto';
import { inBatches, type Db, type Tables } from '../../platform/database';
import type { Context } from '../context';
import type { Sweep } from '../feature';
import { maskIdNumber } from '../visits/visitors';
import { Matcher } from './matching/matcher';

// Few enough that decrypting them keeps no other request waiting.
export const DECRYPTED_AT_ONCE = 100;

type Row = Selectable<Tables['watchlist_entries']>;

export type Entry = Listing & { id: string; created_at: Date; order: string };

/** Undefined once it is removed. */
export function openEntry(cipher: Cipher, row: Row): Entry | undefined {
  const { id, created_at, details_encrypted } = row;
  if (!details_encrypted) return undefined;
  const listing = cipher.open<Listing>(id, details_encrypted);
  // Cut short, as it also goes into a cursor.
  const order = `${fold(listing.full_name).slice(0, 60)} ${id}`;
  return { ...listing, id, created_at, order };
}

export const showEntry = (entry: Entry): WatchlistEntry => ({
  id: entry.id,
  full_name: entry.full_name,
  aliases: entry.aliases,
  email: entry.email ?? null,
  id_number: entry.id_number ? maskIdNumber(entry.id_number) : null,
  reason: entry.reason,
  created_at: entry.created_at.toISOString(),
});

/** This process's decrypted copy of one organisation's list. */
class Watchlist {
  readonly entries = new Map<string, Entry>();
  readonly matcher = new Matcher<Entry>();
  revision = 0;

  constructor(readonly cipher: Cipher) {}

  apply(row: Row) {
    // Requests that run side by side bring the same changes.
    if (row.revision <= this.revision) return;
    const before = this.entries.get(row.id);
    const entry = openEntry(this.cipher, row);
    if (before) this.matcher.remove(before);
    this.entries.delete(row.id);
    if (entry) {
      this.entries.set(row.id, entry);
      this.matcher.add(entry);
    }
    this.revision = row.revision;
  }
}

// A server has one cipher for each organisation.
const copies = new WeakMap<Cipher, Watchlist>();

/**
 * The list as it is now, whichever process changed it: each read asks for what is newer than the copy.
 * Never call it in a transaction that has changed the list, which may yet be rolled back.
 */
export async function readWatchlist(ctx: Context, db: Db, orgId: string) {
  const cipher = await ctx.keys.of(db, orgId);
  const list = copies.get(cipher) ?? new Watchlist(cipher);
  copies.set(cipher, list);
  const changes = await db
    .selectFrom('watchlist_entries')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('revision', '>', list.revision)
    .orderBy('revision')
    .execute();
  for (const batch of inBatches(changes, DECRYPTED_AT_ONCE)) {
    for (const row of batch) list.apply(row);
    await setImmediate();
  }
  return list;
}

/** Loads the lists soon after a start, so that the first visitor doesn't wait for a long one. */
export const loadAhead: Sweep = {
  name: 'load watchlists',
  everyMs: 5_000,
  async run(ctx) {
    const listing = await ctx.db
      .selectFrom('organisations')
      .select('id')
      .where(
        'id',
        'in',
        ctx.db.selectFrom('watchlist_entries').select('org_id'),
      )
      .execute();
    for (const { id } of listing) {
      const isLoaded = copies.has(await ctx.keys.of(ctx.db, id));
      if (!isLoaded) await readWatchlist(ctx, ctx.db, id);
    }
  },
};
