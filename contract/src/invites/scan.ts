import { localDate } from '../core';
import { INVITE_GRACE, type Visit, type VisitStatus } from '../visits';
import type { Slot } from './window';

/** The last instant at which an invitation admits. */
export const expiryOf = (scheduledEnd: Date | string) =>
  new Date(new Date(scheduledEnd).getTime() + INVITE_GRACE);

export type ScannedVisit = Pick<
  Visit,
  'status' | 'held' | 'scheduled_start' | 'scheduled_end' | 'location'
> & { host: Pick<Visit['host'], 'active'> };

/** The first reason why this desk may not check this guest in now, or null if it may. */
export function scanRefusal(
  visit: ScannedVisit,
  deskLocationId: string,
  now: Date,
) {
  const { status, scheduled_start, scheduled_end, location } = visit;
  if (location.id !== deskLocationId) return 'wrong_location';
  if (status === 'checked_in') return 'already_checked_in';
  if (status === 'checked_out') return 'invite_used';
  if (!scheduled_start || !scheduled_end) return 'invalid_code';
  if (status !== 'invited' && status !== 'expired') return 'invite_cancelled';
  if (status === 'expired' || now > expiryOf(scheduled_end)) {
    return 'invite_expired';
  }
  const today = localDate(now, location.timezone);
  if (visit.held) return 'held';
  if (localDate(scheduled_start, location.timezone) !== today) {
    return 'wrong_day';
  }
  return visit.host.active ? null : 'host_inactive';
}

/** Which of an invitation's visits, given in order of time, its code means: today's, else the next, else the last. */
export function visitMeantNow<Dated extends Slot & { status: VisitStatus }>(
  visits: Dated[],
  timezone: string,
  now: Date,
): Dated | undefined {
  const today = localDate(now, timezone);
  const dayOf = (visit: Dated) => localDate(visit.scheduled_start, timezone);
  const kept = visits.filter(visit => visit.status !== 'cancelled');
  const meant =
    [...kept, ...visits].find(visit => dayOf(visit) === today) ??
    kept.find(visit => dayOf(visit) > today) ??
    visits[visits.length - 1];

  // Someone who comes off a night shift is leaving, and not arriving for the next one.
  const isHoursAway =
    meant && meant.scheduled_start.getTime() - now.getTime() > INVITE_GRACE;
  const running = visits.find(
    visit =>
      visit.status === 'checked_in' && now <= expiryOf(visit.scheduled_end),
  );
  return isHoursAway && running ? running : meant;
}
