import { slotsOf, type Slot } from '@anteroom/contract';
import type { Invitation } from './invitation';
import type { SeriesRule } from './tables';

const keyOf = (slot: Slot) =>
  `${slot.scheduled_start.getTime()}/${slot.scheduled_end.getTime()}`;

function without(slots: Slot[], others: Slot[]) {
  const keys = new Set(others.map(keyOf));
  return slots.filter(slot => !keys.has(keyOf(slot)));
}

/** How a series now differs from its rule. A date that was moved is both dropped and added. */
export function seriesChanges(rule: SeriesRule, dates: Invitation['dates']) {
  const planned = slotsOf(rule, rule.timezone).value ?? [];
  const kept = dates.filter(date => date.status !== 'cancelled');
  return {
    planned,
    dropped: without(planned, kept),
    added: without(kept, planned),
  };
}
