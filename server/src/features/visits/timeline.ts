import {
  FEED_EVENT_TYPES,
  isHiddenFromHost,
  signalOf,
  type VisitSignal,
} from '@anteroom/contract';
import { publish, type BusMessage } from '../../platform/bus';
import { inBatches, type Db } from '../../platform/database';
import { rooms } from '../../platform/live';
import type { Context, Happening, VisitRef } from '../context';
import { SECURITY_EVENTS, audienceOf } from './scope';

/** The columns of a `VisitRef`. */
export const REF_COLUMNS = [
  'visits.id',
  'visits.org_id',
  'visits.location_id',
  'visits.host_id',
  'visits.invite_id',
  'visits.group_id',
  'visits.status',
  'visits.source',
  'visits.held',
] as const;

function signal(
  event: string,
  { type, visit, before = visit }: Partial<Happening> & { visit: VisitRef },
): BusMessage {
  const { id, org_id, location_id, host_id, status } = visit;
  // Whoever could see the visit until now is told too, so that it leaves their lists.
  const audience = [visit, before].flatMap(state => audienceOf(org_id, state));
  const told = new Set(audience);
  const isSecret = type && SECURITY_EVENTS.includes(type);
  if (isSecret && isHiddenFromHost(visit) === isHiddenFromHost(before)) {
    told.delete(rooms.user(host_id));
  }
  return {
    kind: 'emit',
    rooms: [...told],
    event,
    payload: {
      visit_id: id,
      location_id,
      host_id,
      status,
    } satisfies VisitSignal,
  };
}

/** Tells the apps of a change that is no step in a timeline: a send status, a delete. */
export const announceChange = (trx: Db, visits: VisitRef[]) =>
  publish(
    trx,
    visits.map(visit => signal('visit.changed', { visit })),
  );

/** One step of a whole series takes one line of the dashboard's feed, and so does inviting or cancelling a group. */
function feedLinesOf(happenings: Happening[]) {
  const lines = new Map<string, Happening>();
  for (const happening of happenings) {
    const { type, visit } = happening;
    if (!FEED_EVENT_TYPES.some(shown => shown === type)) continue;
    const group =
      type === 'created' || type === 'cancelled' ? visit.group_id : null;
    const line = `${type} ${group ?? visit.invite_id ?? visit.id}`;
    if (!lines.has(line)) lines.set(line, happening);
  }
  return new Set(lines.values());
}

/** Adds the events, queues what follows from them and tells the apps, all in the transaction given. */
export async function recordHappenings(
  ctx: Context,
  trx: Db,
  happenings: Happening[],
  at = ctx.clock.now(),
) {
  if (happenings.length === 0) return;
  const feedLines = feedLinesOf(happenings);
  const events = happenings.map(happening => ({
    org_id: happening.visit.org_id,
    location_id: happening.visit.location_id,
    visit_id: happening.visit.id,
    actor_id: happening.actorId,
    type: happening.type,
    channel: happening.channel ?? null,
    at,
    in_feed: feedLines.has(happening),
  }));
  for (const batch of inBatches(events)) {
    await trx.insertInto('visit_events').values(batch).execute();
  }
  await publish(
    trx,
    happenings.map(happening => signal(signalOf(happening.type), happening)),
  );
  await ctx.followVisits(trx, happenings);
}
