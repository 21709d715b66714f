import {
  isHiddenFromHost,
  type VisitEventType,
  type VisitPlace,
} from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import { rooms } from '../../platform/live';
import type { Member } from '../context';

// The contract's `seesVisit`, as a condition for lists and as an audience for the socket. A test holds the three together.

const HIDDEN_FROM_HOST = sql`(visits.held and visits.source = 'walk_in'
  and visits.status not in ('checked_in', 'checked_out'))`;

export function seenBy(member: Member) {
  const hosted = sql`(visits.host_id = ${member.id} and not ${HIDDEN_FROM_HOST})`;
  const reach = {
    admin: sql`true`,
    receptionist: sql`(visits.location_id = any(${member.location_ids}) or ${hosted})`,
    host: hosted,
  };
  return sql<SqlBool>`(visits.org_id = ${member.org_id} and ${reach[member.role]})`;
}

export const audienceOf = (orgId: string, visit: VisitPlace) => [
  rooms.admins(orgId),
  rooms.desk(visit.location_id),
  ...(isHiddenFromHost(visit) ? [] : [rooms.user(visit.host_id)]),
];

/** Steps of which someone who only hosts the visit learns nothing. */
export const SECURITY_EVENTS: VisitEventType[] = ['held', 'cleared', 'refused'];
