import { MINUTE, type EventChannel, type Visit } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import type { Context, Member } from '../context';
import { moveVisits } from '../visits/change';

/** However often their code is scanned, the administrators hear of one guest at most this often. */
const TELL_AGAIN_MS = 5 * MINUTE;

/** Enters on a locked, held visit that its guest was stopped at the desk, which alerts the administrators. */
export async function reportHeldArrival(
  ctx: Context,
  trx: Db,
  desk: Member,
  visit: Visit,
  channel: EventChannel,
) {
  if (visit.refused) return;
  const justReported = await trx
    .selectFrom('visit_events')
    .select('id')
    .where('visit_id', '=', visit.id)
    .where('type', '=', 'held')
    .where('channel', 'is not', null)
    .where('at', '>', new Date(ctx.clock.now().getTime() - TELL_AGAIN_MS))
    .executeTakeFirst();
  if (justReported) return;
  await moveVisits(
    ctx,
    trx,
    { ids: [visit.id], from: ['invited'] },
    { event: 'held', channel, actorId: desk.id },
  );
}
