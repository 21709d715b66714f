import {
  needsCallToHost,
  type Visit,
  type VisitEvent,
} from '@anteroom/contract';

/** Why the desk should phone the host now, if it should. */
export function reasonToCall(visit: Visit, events: VisitEvent[], now: Date) {
  const types = events.map(event => event.type);
  const forThisHost = types.slice(types.lastIndexOf('host_changed') + 1);
  if (
    visit.status === 'pending' &&
    forThisHost.includes('unreachable') &&
    !forThisHost.includes('notified')
  ) {
    return 'unreached';
  }
  return needsCallToHost(visit, now) ? 'unanswered' : undefined;
}
