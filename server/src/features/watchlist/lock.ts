import { sql } from 'kysely';
import type { Db } from '../../platform/database';

const keyOf = (orgId: string) =>
  sql`hashtextextended(${`watchlist:${orgId}`}, 0)`;

/**
 * For a change to the list. Changes then commit in the order of their revisions, and each visit is either stored
 * before the change or screened after it.
 */
export const lockWatchlist = (trx: Db, orgId: string) =>
  sql`select pg_advisory_xact_lock(${keyOf(orgId)})`.execute(trx);

/** For screening: keeps the list as it is until this transaction ends. */
export const holdWatchlist = (trx: Db, orgId: string) =>
  sql`select pg_advisory_xact_lock_shared(${keyOf(orgId)})`.execute(trx);
