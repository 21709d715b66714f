import { refusalOf } from '@anteroom/contract';
import { Refusal, notFound } from '../../platform/http';
import type { Context, Member } from '../context';
import type { Handler } from '../feature';
import { claimVisit, type Claim } from '../visits/change';
import { amendVisits } from '../visits/correct';
import { findVisit, showVisit } from '../visits/read';
import { seenBy } from '../visits/scope';
import { announceChange } from '../visits/timeline';
import {
  cancelVisits,
  claimDates,
  lockEditable,
  rescheduleVisits,
  type LockedVisits,
} from './change';
import { selectDates } from './dates';
import { readInvitation } from './invitation';
import { queueNews } from './mail/job';
import { issueToken, passUrl } from './tokens';

interface InviteClaim extends Claim {
  inviteId: string;
  /** The invitation's dates to come, this one among them. */
  dates: LockedVisits;
}

/** One action on the invitation of one visit, in one transaction. */
const editInvite = (
  ctx: Context,
  { caller, params: { id } }: { caller: Member; params: { id: string } },
  edit: (claim: InviteClaim) => Promise<unknown>,
) =>
  ctx.db.transaction().execute(async trx => {
    const dates = await lockEditable(trx, caller)
      .where(
        'invite_id',
        '=',
        trx.selectFrom('visits').select('invite_id').where('id', '=', id),
      )
      .execute();
    const claim = await claimVisit(ctx, trx, caller, id, 'edit_invite');
    await edit({ ...claim, dates, inviteId: claim.row.invite_id! });
    return showVisit(ctx, trx, caller, id);
  });

export const resendInvite: Handler<'resendInvite'> = (ctx, call) =>
  editInvite(ctx, call, async ({ trx, row, inviteId }) => {
    await queueNews(ctx, trx, [inviteId], 'invited');
    await announceChange(trx, [row]);
  });

export const rescheduleInvite: Handler<'rescheduleInvite'> = (ctx, call) =>
  editInvite(ctx, call, ({ trx, visit, inviteId }) =>
    rescheduleVisits(
      ctx,
      trx,
      call.caller,
      [{ id: visit.id, invite_id: inviteId }],
      { ...call.body, timezone: visit.location.timezone },
    ),
  );

export const readdressInvite: Handler<'readdressInvite'> = (ctx, call) =>
  editInvite(ctx, call, async ({ trx, cipher, visit, inviteId }) => {
    if (call.body.email !== visit.visitor?.email) {
      await amendVisits(
        ctx,
        await claimDates(ctx, trx, inviteId),
        { visitor: call.body, answers: {}, signed_texts: {} },
        { event: 'corrected', actorId: call.caller.id },
      );
      // Whoever reads the old address must not keep a code that works.
      await trx
        .updateTable('invites')
        .set({ ...issueToken(cipher, inviteId), sent_at: null })
        .where('id', '=', inviteId)
        .execute();
    }
    await queueNews(ctx, trx, [inviteId], 'invited');
  });

export const cancelSeries: Handler<'cancelSeries'> = (ctx, call) =>
  editInvite(ctx, call, ({ trx, dates }) =>
    cancelVisits(ctx, trx, call.caller, dates),
  );

export const getPass: Handler<'getPass'> = async (ctx, { caller, params }) => {
  const { visit } = await findVisit(ctx, ctx.db, caller, params.id);
  const refusal = refusalOf(caller, 'edit_invite', visit, ctx.clock.now());
  if (refusal) throw new Refusal(refusal);
  const invitation =
    visit.invite && (await readInvitation(ctx, ctx.db, visit.invite));
  if (!invitation) throw notFound();
  return { url: passUrl(ctx, invitation.token) };
};

export const getSeries: Handler<'getSeries'> = async (
  ctx,
  { caller, params },
) => {
  const { row } = await findVisit(ctx, ctx.db, caller, params.id);
  const dates = await selectDates(ctx.db)
    .where('invite_id', '=', row.invite_id)
    .where(seenBy(caller))
    .execute();
  return {
    items: dates.map(date => ({
      ...date,
      scheduled_start: date.scheduled_start.toISOString(),
      scheduled_end: date.scheduled_end.toISOString(),
    })),
  };
};
