import { OPEN_STATUSES } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { recordAudit } from '../audit/record';
import type { Context, Member } from '../context';
import type { Handler } from '../feature';
import { claimVisit, moveVisits, type Move } from '../visits/change';
import { findVisit, showVisit } from '../visits/read';
import { readWatchlist } from './cache';
import { CASE_ID, UNREVIEWED } from './reviews';
import { matchesOf, selectOpenVisits } from './screening';

/** Locks a held visit with the other dates of its series that are held for just the same matches. */
async function claimCase(ctx: Context, trx: Db, admin: Member, id: string) {
  const { row } = await findVisit(ctx, trx, admin, id);
  const held = selectOpenVisits(trx, admin.org_id)
    .where(UNREVIEWED)
    .where(CASE_ID, '=', row.invite_id ?? id);
  // In the order of every bulk change, and read again once no one else can change them.
  await held.orderBy('visits.seq').forNoKeyUpdate('visits').execute();
  const { visit, now } = await claimVisit(ctx, trx, admin, id, 'review');

  const list = await readWatchlist(ctx, trx, admin.org_id);
  const dates = (await held.execute()).map(date => ({
    id: date.visit_id,
    marks: matchesOf(list, date).map(match => match.mark),
  }));
  const { marks } = dates.find(date => date.id === id)!;
  const alike = dates.filter(date => date.marks.join() === marks.join());
  return { visit, now, marks, ids: alike.map(date => date.id) };
}

type Case = Awaited<ReturnType<typeof claimCase>>;

const clearing = ({ visit, now, marks }: Case): Move => ({
  event: 'cleared',
  set: {
    held: false,
    cleared_matches: marks,
    // The host is asked only now, so their five minutes start now.
    ...(visit.status === 'pending' && { pending_since: now }),
  },
});

/** An invitation stays as it is and lapses like any no-show's; someone on site stays on the safety list. */
const refusing = ({ visit }: Case): Move => ({
  event: 'refused',
  set: {
    refused: true,
    ...(visit.status === 'pending' && { status: 'rejected' }),
  },
});

export const decideReview: Handler<'decideReview'> = (
  ctx,
  { caller, params: { id }, body },
) =>
  ctx.db.transaction().execute(async trx => {
    const found = await claimCase(ctx, trx, caller, id);
    const isCleared = body.decision === 'clear';
    await moveVisits(
      ctx,
      trx,
      { ids: found.ids, from: OPEN_STATUSES },
      { ...(isCleared ? clearing : refusing)(found), actorId: caller.id },
    );
    const action = isCleared ? 'hold_cleared' : 'hold_refused';
    await recordAudit(ctx, trx, caller, action, { id });
    return showVisit(ctx, trx, caller, id);
  });
