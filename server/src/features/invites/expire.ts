import { INVITE_GRACE, MINUTE } from '@anteroom/contract';
import type { Context } from '../context';
import type { Sweep } from '../feature';
import { moveVisits } from '../visits/change';
import { lockInvited } from './dates';

const BATCH = 500;

const expireBatch = (ctx: Context) =>
  ctx.db.transaction().execute(async trx => {
    const endedBefore = new Date(ctx.clock.now().getTime() - INVITE_GRACE);
    const due = await lockInvited(trx)
      .skipLocked()
      .where('scheduled_end', '<', endedBefore)
      .limit(BATCH)
      .execute();
    if (due.length === 0) return 0;
    await moveVisits(
      ctx,
      trx,
      { ids: due.map(visit => visit.id), from: ['invited'] },
      { event: 'expired', actorId: null, set: { status: 'expired' } },
    );
    return due.length;
  });

export const expireInvites: Sweep = {
  name: 'expire-invites',
  everyMs: MINUTE,
  async run(ctx) {
    let expired = BATCH;
    while (expired === BATCH) expired = await expireBatch(ctx);
  },
};
