import { runsDesk, type Actor } from '../core';
import type { Visit } from './visit';

export type VisitPlace = Pick<
  Visit,
  'location_id' | 'host_id' | 'held' | 'source' | 'status'
>;

/** A host learns of a held walk-in only once it is cleared. */
export const isHiddenFromHost = (visit: VisitPlace) =>
  visit.held &&
  visit.source === 'walk_in' &&
  visit.status !== 'checked_in' &&
  visit.status !== 'checked_out';

export const hostsVisit = (actor: Actor, visit: VisitPlace) =>
  visit.host_id === actor.id && !isHiddenFromHost(visit);

export const seesVisit = (actor: Actor, visit: VisitPlace) =>
  runsDesk(actor, visit.location_id) || hostsVisit(actor, visit);

/** Whether the visit belongs under this person's "Waiting on me". */
export const waitsOn = (actor: Actor, visit: Visit) =>
  visit.status === 'pending' &&
  !visit.held &&
  (visit.host_id === actor.id ||
    (actor.role === 'admin' && (visit.escalated || !visit.host.active)));
