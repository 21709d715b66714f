import type { VisitEventType, VisitStatus } from './visit';

export const VISIT_SIGNALS = [
  'visit.created',
  'visit.decided',
  'visit.checked_in',
  'visit.checked_out',
  'visit.changed',
] as const;
export type VisitSignalName = (typeof VISIT_SIGNALS)[number];

/** What the socket says of a visit: ids and states, and nothing personal. */
export interface VisitSignal {
  visit_id: string;
  location_id: string;
  host_id: string;
  status: VisitStatus;
}

const SIGNAL_OF: Partial<Record<VisitEventType, VisitSignalName>> = {
  created: 'visit.created',
  accepted: 'visit.decided',
  rejected: 'visit.decided',
  checked_in: 'visit.checked_in',
  checked_out: 'visit.checked_out',
};

export const signalOf = (event: VisitEventType) =>
  SIGNAL_OF[event] ?? 'visit.changed';
