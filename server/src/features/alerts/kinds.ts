import {
  DAY,
  HOUR,
  OPEN_STATUSES,
  type AlertKind,
  type Visit,
} from '@anteroom/contract';

interface KindRule {
  to: 'host' | 'admins';
  /** How long after it was raised it is shown, and its link is good. */
  lastsMs: number;
  /** Whether the visit still gives cause for it. */
  applies(visit: Visit): boolean;
  /** Being shown only delays its mail, since someone is waiting for an answer. */
  needsAnswer?: true;
  /** What got through is entered on the visit's timeline. */
  onTimeline?: true;
  /** Raising it again changes nothing. */
  once?: true;
  /** Closes this earlier alert about its subject, which would otherwise come up in its place. */
  replaces?: AlertKind;
}

const isOnSite = (visit: Visit) => visit.status === 'checked_in';
const isUndecided = (visit: Visit) => visit.status === 'pending' && !visit.held;
const isUnreviewed = (visit: Visit) =>
  visit.held &&
  !visit.refused &&
  OPEN_STATUSES.some(status => status === visit.status);

export const KINDS: Record<AlertKind, KindRule> = {
  waiting: {
    to: 'host',
    lastsMs: 2 * HOUR,
    applies: isUndecided,
    needsAnswer: true,
    onTimeline: true,
  },
  escalated: {
    to: 'admins',
    lastsMs: 2 * HOUR,
    applies: visit =>
      isUndecided(visit) && (visit.escalated || !visit.host.active),
    needsAnswer: true,
  },
  arrived: { to: 'host', lastsMs: HOUR, applies: isOnSite, onTimeline: true },
  group_arrived: {
    to: 'host',
    lastsMs: HOUR,
    applies: () => true,
    onTimeline: true,
  },
  cancelled: {
    to: 'host',
    lastsMs: DAY,
    applies: visit => Boolean(visit.cancel_note),
  },
  held: {
    to: 'admins',
    lastsMs: 3 * DAY,
    applies: isUnreviewed,
    needsAnswer: true,
  },
  held_at_desk: {
    to: 'admins',
    lastsMs: 2 * HOUR,
    applies: isUnreviewed,
    needsAnswer: true,
    replaces: 'held',
  },
  overdue: { to: 'host', lastsMs: 3 * DAY, applies: isOnSite },
  group_overdue: {
    to: 'host',
    lastsMs: 3 * DAY,
    applies: isOnSite,
    replaces: 'group_arrived',
  },
  roll_call: { to: 'host', lastsMs: 6 * HOUR, applies: () => true, once: true },
};
