import { randomUUID } from 'node:crypto';
import type { Listing } from '@anteroom/contract';
import type { Context } from '../../server/src/features/context';
import type { Db } from '../../server/src/platform/database';

const LISTED: Listing = {
  full_name: 'Victor Crane',
  aliases: ['Vic Crane'],
  email: null,
  id_number: null,
  reason: 'Former contractor, who kept a site pass.',
};

export async function addSampleWatchlist(
  ctx: Context,
  trx: Db,
  org_id: string,
) {
  const id = randomUUID();
  const cipher = await ctx.keys.of(trx, org_id);
  await trx
    .insertInto('watchlist_entries')
    .values({
      id,
      org_id,
      details_encrypted: cipher.seal(id, LISTED),
      created_at: ctx.clock.now(),
    })
    .execute();
}
