import { HOUR, MINUTE, localDate } from '../core';
import type { Visit } from './visit';

const CALL_HOST_AFTER = 5 * MINUTE;
const MAY_HAVE_LEFT_AFTER = HOUR;
const UNDO_CHECKOUT_WITHIN = 10 * MINUTE;
/** How long after its window's end an invitation still admits. */
export const INVITE_GRACE = 2 * HOUR;

const since = (instant: string | null, now: Date) =>
  instant ? now.getTime() - Date.parse(instant) : 0;

export const needsCallToHost = (visit: Visit, now: Date) =>
  visit.status === 'pending' &&
  !visit.held &&
  (visit.unreachable || since(visit.pending_since, now) >= CALL_HOST_AFTER);

/** The app asks before accepting such a visitor. */
export const mayHaveLeft = (visit: Visit, now: Date) =>
  visit.status === 'pending' &&
  since(visit.created_at, now) > MAY_HAVE_LEFT_AFTER;

export const isOverdue = (visit: Visit, now: Date) =>
  visit.status === 'checked_in' &&
  visit.checked_in_at !== null &&
  localDate(visit.checked_in_at, visit.location.timezone) <
    localDate(now, visit.location.timezone);

export const isFreshCheckout = (visit: Visit, now: Date) =>
  since(visit.checkout_recorded_at, now) <= UNDO_CHECKOUT_WITHIN;
