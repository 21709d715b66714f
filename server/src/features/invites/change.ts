import {
  INVITE_GRACE,
  checkSchedule,
  endOfDate,
  startOfDate,
  type LocalWindow,
} from '@anteroom/contract';
import { sql } from 'kysely';
import { anyOf, type Db } from '../../platform/database';
import { invalidInput, valid } from '../../platform/http';
import type { Context, Member } from '../context';
import { moveVisits, type Claim } from '../visits/change';
import { openVisit, selectVisits } from '../visits/read';
import { lockInvited } from './dates';

export type LockedVisits = { id: string; invite_id: string }[];

export const stillInvited = (visits: LockedVisits) =>
  ({ ids: visits.map(visit => visit.id), from: ['invited'] }) as const;

/** The visits to come that this member may change, locked. Callers say which. */
export const lockEditable = (trx: Db, member: Member) =>
  lockInvited(trx)
    .where('visits.org_id', '=', member.org_id)
    .$if(member.role !== 'admin', own =>
      own.where('visits.host_id', '=', member.id),
    );

export const cancelVisits = (
  ctx: Context,
  trx: Db,
  member: Member,
  visits: LockedVisits,
) =>
  moveVisits(ctx, trx, stillInvited(visits), {
    event: 'cancelled',
    actorId: member.id,
    set: { status: 'cancelled' },
  });

/** For invitations whose dates have moved. */
export const renewExpiry = (trx: Db, inviteIds: string[]) =>
  trx
    .updateTable('invites')
    .set({
      expires_at: sql`(select max(scheduled_end) from visits where invite_id = invites.id)
        + ${INVITE_GRACE} * interval '1 millisecond'`,
    })
    .where('id', '=', anyOf(inviteIds))
    .execute();

export async function rescheduleVisits(
  ctx: Context,
  trx: Db,
  member: Member,
  visits: LockedVisits,
  { timezone, ...window }: LocalWindow & { timezone: string },
) {
  const [slot] = valid(checkSchedule(window, timezone, ctx.clock.now()));
  const which = stillInvited(visits);
  const inviteIds = visits.map(visit => visit.invite_id);

  // A code can mean only one visit a day.
  const clash = await trx
    .selectFrom('visits')
    .select('id')
    .where('invite_id', '=', anyOf(inviteIds))
    .where(is => is.not(is('id', '=', anyOf(which.ids))))
    .where('status', '!=', 'cancelled')
    .where('scheduled_start', '>=', startOfDate(window.date, timezone))
    .where('scheduled_start', '<', endOfDate(window.date, timezone))
    .executeTakeFirst();
  if (clash) throw invalidInput({ date: 'date_taken' });

  await moveVisits(ctx, trx, which, {
    event: 'rescheduled',
    actorId: member.id,
    set: slot,
  });
  await renewExpiry(trx, inviteIds);
}

/** Each date that an invitation still has to come, locked and ready for `amendVisits`. */
export async function claimDates(ctx: Context, trx: Db, inviteId: string) {
  const locked = await lockInvited(trx)
    .where('invite_id', '=', inviteId)
    .execute();
  const rows = await selectVisits(trx)
    .where('visits.id', '=', anyOf(stillInvited(locked).ids))
    .orderBy('visits.scheduled_start')
    .execute();
  if (!rows[0]) return [];
  const cipher = await ctx.keys.of(trx, rows[0].org_id);
  const now = ctx.clock.now();
  return rows.map((row): Claim => ({
    trx,
    now,
    cipher,
    row,
    visit: openVisit(cipher, row),
  }));
}
