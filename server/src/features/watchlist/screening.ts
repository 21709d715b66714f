import { setImmediate } from 'node:timers/promises';
import { OPEN_STATUSES, type VisitorDetails } from '@anteroom/contract';
import type { InferResult } from 'kysely';
import type { Cipher } from '../../platform/crypto';
import { anyOf, inBatches, type Db } from '../../platform/database';
import type { Context, Happening } from '../context';
import { moveVisits } from '../visits/change';
import { openVisitor } from '../visits/visitors';
import { DECRYPTED_AT_ONCE, readWatchlist, type Entry } from './cache';
import { holdWatchlist } from './lock';
import type { Matcher } from './matching/matcher';

interface Screen {
  cipher: Cipher;
  matcher: Matcher<Entry>;
}

export const selectOpenVisits = (db: Db, orgId: string) =>
  db
    .selectFrom('visits')
    .innerJoin('visitors', 'visitors.id', 'visits.visitor_id')
    .select(['visits.id as visit_id', 'visits.cleared_matches'])
    .select(['visitors.id', 'details_encrypted', 'id_number_encrypted'])
    .where('visits.org_id', '=', orgId)
    .where('visits.status', 'in', OPEN_STATUSES);

type OpenVisits = ReturnType<typeof selectOpenVisits>;

/** A match's `mark` is what clearing it records: this entry, against this very name, address or number. */
export function matchesOf(
  { cipher, matcher }: Screen,
  row: InferResult<OpenVisits>[number],
) {
  const visitor = openVisitor(cipher, row);
  return matcher.find(visitor).map(({ entry, ground }) => ({
    entry,
    ground,
    mark: cipher
      .hash('cleared', `${entry.id}:${ground}:${visitor[ground]}`)
      .toString('base64url'),
  }));
}

/** Holds those of the visits that have a match which no administrator has cleared. */
export async function holdMatching(
  ctx: Context,
  trx: Db,
  screen: Screen,
  visits: OpenVisits,
) {
  const rows = await visits.where('visits.held', '=', false).execute();
  const ids: string[] = [];
  for (const batch of inBatches(rows, DECRYPTED_AT_ONCE)) {
    for (const row of batch) {
      const isCleared = matchesOf(screen, row).every(({ mark }) =>
        row.cleared_matches.includes(mark),
      );
      if (!isCleared) ids.push(row.visit_id);
    }
    await setImmediate();
  }
  if (ids.length === 0) return;
  await moveVisits(
    ctx,
    trx,
    { ids, from: OPEN_STATUSES },
    { event: 'held', actorId: null, set: { held: true } },
  );
}

async function steadyWatchlist(ctx: Context, trx: Db, orgId: string) {
  await holdWatchlist(trx, orgId);
  return readWatchlist(ctx, trx, orgId);
}

/** Which of these new visitors the organisation's watchlist names. */
export async function screenVisitors(
  ctx: Context,
  trx: Db,
  orgId: string,
  visitors: VisitorDetails[],
) {
  const { matcher } = await steadyWatchlist(ctx, trx, orgId);
  return visitors.map(visitor => matcher.find(visitor).length > 0);
}

/** For stored visits whose details have changed, or that are open again. */
export async function screenAgain(
  ctx: Context,
  trx: Db,
  orgId: string,
  ids: string[],
) {
  const list = await steadyWatchlist(ctx, trx, orgId);
  if (list.entries.size === 0) return;
  const visits = selectOpenVisits(trx, orgId).where(
    'visits.id',
    '=',
    anyOf(ids),
  );
  await holdMatching(ctx, trx, list, visits);
}

/** Undoing a checkout is a way in too: the visitor may have been listed since they left. */
export async function screenReturns(
  ctx: Context,
  trx: Db,
  happenings: Happening[],
) {
  for (const { type, visit } of happenings) {
    if (type !== 'checkout_undone') continue;
    await screenAgain(ctx, trx, visit.org_id, [visit.id]);
  }
}
