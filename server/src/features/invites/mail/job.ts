import type { Updateable } from 'kysely';
import { anyOf, type Db, type Tables } from '../../../platform/database';
import { isPermanentFailure } from '../../../platform/mail';
import type { Context, Happening } from '../../context';
import { queueJobs, type Job } from '../../feature';
import { REF_COLUMNS, announceChange } from '../../visits/timeline';
import { readInvitation, type Invitation } from '../invitation';
import type { News } from '../words';
import { letterToGuest } from './letter';

interface Mailing {
  id: string;
  mailing: number;
  news: News;
}

/** What there is to tell by now, which may differ from what was queued. */
function newsByNow(invitation: Invitation, queued: News): News | null {
  if (queued === 'cancelled' && invitation.toCome.length === 0) return queued;
  if (!invitation.isLive) return null;
  return queued === 'invited' || !invitation.sent_at ? 'invited' : 'changed';
}

const recordOutcome = (
  ctx: Context,
  { id, mailing }: Mailing,
  outcome: Updateable<Tables['invites']>,
) =>
  ctx.db.transaction().execute(async trx => {
    await trx
      .updateTable('invites')
      .set(outcome)
      .where('id', '=', id)
      .where('mailing', '=', mailing)
      .execute();
    // One signal for each audience is enough, however many dates there are.
    const visits = await trx
      .selectFrom('visits')
      .select(REF_COLUMNS)
      .distinctOn('host_id')
      .where('invite_id', '=', id)
      .execute();
    await announceChange(trx, visits);
  });

export const mailGuest: Job<Mailing> = {
  name: 'mail-guest',
  queue: 'mail',
  async run(ctx, queued, attempt) {
    const invitation = await readInvitation(ctx, ctx.db, queued);
    if (!invitation) return;
    // After an outage the guest gets the last word, and not every Resend.
    if (attempt.number > 1 && invitation.mailing > queued.mailing) return;

    const news = newsByNow(invitation, queued.news);
    const address = invitation.guest.email;
    if (!news || !address) {
      return recordOutcome(ctx, queued, {
        send_status: 'failed',
        send_failure: news ? 'refused' : 'too_late',
      });
    }
    const letter = await letterToGuest(ctx, invitation, news, address);
    try {
      await ctx.mailer.send(letter);
    } catch (error) {
      const isRefused = isPermanentFailure(error);
      await recordOutcome(ctx, queued, {
        send_status: isRefused || attempt.isLast ? 'failed' : 'queued',
        send_failure: isRefused ? 'refused' : 'unreachable',
      });
      if (isRefused) return;
      throw error;
    }
    await recordOutcome(ctx, queued, {
      send_status: 'sent',
      send_failure: null,
      sent_at: ctx.clock.now(),
    });
  },
};

/** Queues one more mail for each of these invitations. */
export async function queueNews(
  ctx: Context,
  trx: Db,
  inviteIds: string[],
  news: News,
) {
  if (inviteIds.length === 0) return;
  const mailings = await trx
    .updateTable('invites')
    .set(column => ({
      mailing: column('mailing', '+', 1),
      send_status: 'queued',
      send_failure: null,
    }))
    .where('id', '=', anyOf(inviteIds))
    .returning(['id', 'mailing'])
    .execute();
  await queueJobs(
    ctx,
    trx,
    mailGuest,
    mailings.map(mailing => ({ ...mailing, news })),
  );
}

function newsOf({ type, visit }: Happening): News | null {
  if (type === 'cancelled') return type;
  const isNewPlan = type === 'rescheduled' || type === 'host_changed';
  return isNewPlan && visit.status === 'invited' ? 'changed' : null;
}

export async function mailChanges(
  ctx: Context,
  trx: Db,
  happenings: Happening[],
) {
  for (const news of ['changed', 'cancelled'] as const) {
    const inviteIds = happenings
      .filter(happening => newsOf(happening) === news)
      .flatMap(({ visit }) => visit.invite_id ?? []);
    await queueNews(ctx, trx, inviteIds, news);
  }
}
