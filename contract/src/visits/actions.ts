import { runsDesk, type Actor } from '../core';
import type { visitErrors } from './endpoints';
import { isFreshCheckout, isOverdue } from './timing';
import { hostsVisit, seesVisit } from './visibility';
import {
  OPEN_STATUSES,
  VISIT_STATUSES,
  type Visit,
  type VisitStatus,
} from './visit';

type Refusal = keyof typeof visitErrors | 'forbidden' | 'not_found';
type Who = (actor: Actor, visit: Visit) => boolean;

interface Rule {
  who: Who;
  from: readonly VisitStatus[];
  /** The refusal in any other status; `wrong_status` unless given. */
  otherwise?: Refusal;
  unless?: (visit: Visit, now: Date) => Refusal | false;
}

const admin: Who = actor => actor.role === 'admin';
const desk: Who = (actor, visit) => runsDesk(actor, visit.location_id);
const hostOrAdmin: Who = (actor, visit) =>
  actor.role === 'admin' || hostsVisit(actor, visit);

const held = (visit: Visit) => visit.held && 'held';

const whilePending = (who: Who): Rule => ({
  who,
  from: ['pending'],
  otherwise: 'already_handled',
  unless: held,
});

const RULES = {
  decide: whilePending(hostOrAdmin),
  remind: whilePending(desk),
  escalate: whilePending(desk),
  change_host: whilePending(desk),
  cancel: {
    who: (actor, visit) =>
      (visit.source === 'invite' ? hostOrAdmin : desk)(actor, visit),
    from: ['invited', 'pending'],
    otherwise: 'already_handled',
  },
  edit_invite: { who: hostOrAdmin, from: ['invited'] },
  check_in: { who: desk, from: ['invited'], unless: held },
  check_out: { who: desk, from: ['checked_in'] },
  confirm_left: {
    who: hostOrAdmin,
    from: ['checked_in'],
    unless: (visit, now) => !isOverdue(visit, now) && 'wrong_status',
  },
  undo_checkout: {
    who: desk,
    from: ['checked_out'],
    unless: (visit, now) =>
      !(visit.visitor && isFreshCheckout(visit, now)) && 'undo_expired',
  },
  correct: { who: desk, from: OPEN_STATUSES },
  hand_over: { who: admin, from: OPEN_STATUSES },
  review: {
    who: admin,
    from: OPEN_STATUSES,
    otherwise: 'already_handled',
    unless: visit => (!visit.held || visit.refused) && 'already_handled',
  },
  reveal_id: { who: admin, from: VISIT_STATUSES },
  delete: { who: admin, from: VISIT_STATUSES },
} satisfies Record<string, Rule>;

export type VisitAction = keyof typeof RULES;

/** Why this actor may not take this action on this visit now, or null if they may. */
export function refusalOf(
  actor: Actor,
  action: VisitAction,
  visit: Visit,
  now: Date,
): Refusal | null {
  const rule: Rule = RULES[action];
  if (!seesVisit(actor, visit)) return 'not_found';
  if (!rule.who(actor, visit)) return 'forbidden';
  if (!rule.from.includes(visit.status)) {
    return rule.otherwise ?? 'wrong_status';
  }
  return rule.unless?.(visit, now) || null;
}

/** Which buttons to show. */
export const may = (...question: Parameters<typeof refusalOf>) =>
  refusalOf(...question) === null;
