import {
  HOUR,
  type Location,
  type User,
  type VisitDetail,
} from '@anteroom/contract';
import { randomUUID } from 'node:crypto';

const org_id = randomUUID();

export const headOffice: Location = {
  id: randomUUID(),
  org_id,
  name: 'Head Office',
  timezone: 'Europe/Berlin',
  archived: false,
  address: null,
  arrival_notes: null,
  retention_days: null,
};

export const aUser = (changes: Partial<User> = {}): User => ({
  id: randomUUID(),
  org_id,
  full_name: 'Lena Fischer',
  email: 'lena@example.com',
  phone: null,
  role: 'host',
  location_ids: [headOffice.id],
  active: true,
  joined: true,
  push_registered: false,
  language: 'en',
  fire_warden: false,
  away_until: null,
  cover_id: null,
  ...changes,
});

/** A walk-in that has just begun to wait for `host`. */
export function aVisit(
  host: User,
  changes: Partial<VisitDetail> = {},
): VisitDetail {
  const now = new Date().toISOString();
  const visitor = {
    id: randomUUID(),
    full_name: 'Amara Okafor',
    company: 'Brightwater Legal',
    email: null,
    phone: null,
    id_number: null,
  };
  return {
    id: randomUUID(),
    org_id,
    location_id: headOffice.id,
    location: headOffice,
    visitor_id: visitor.id,
    visitor,
    host_id: host.id,
    host,
    purpose: 'Meeting',
    answers: {},
    status: 'pending',
    source: 'walk_in',
    scheduled_start: null,
    scheduled_end: null,
    pending_since: now,
    approved_at: null,
    checked_in_at: null,
    checked_out_at: null,
    checkout_recorded_at: null,
    rejected_reason: null,
    cancel_note: null,
    created_by: randomUUID(),
    created_at: now,
    held: false,
    refused: false,
    escalated: false,
    unreachable: false,
    details_missing: false,
    group_id: null,
    invite: null,
    events: [],
    fields: [],
    ...changes,
  };
}

/** A guest whom `host` expects within the hour, and whose mail has not gone out yet. */
export function anInvitation(host: User): VisitDetail {
  const id = randomUUID();
  const inHours = (hours: number) =>
    new Date(Date.now() + hours * HOUR).toISOString();
  return aVisit(host, {
    id,
    status: 'invited',
    source: 'invite',
    pending_since: null,
    scheduled_start: inHours(0),
    scheduled_end: inHours(1),
    invite: {
      id: randomUUID(),
      visit_id: id,
      expires_at: inHours(3),
      sent_at: null,
      send_status: 'queued',
      send_failure: null,
      repeats: false,
      filled_ahead: false,
      language: 'en',
    },
  });
}
