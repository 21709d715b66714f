import { runsDesk, type Actor, type Visit } from '@anteroom/contract';
import type { InferResult } from 'kysely';
import type { Cipher } from '../../platform/crypto';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/http';
import type { Context, Member } from '../context';
import { openRecord } from './record';
import { seenBy } from './scope';

/** Everything that `openVisit` needs. Callers add the scope. */
export const selectVisits = (db: Db) =>
  db
    .selectFrom('visits')
    .innerJoin('users as host', 'host.id', 'visits.host_id')
    .innerJoin('locations', 'locations.id', 'visits.location_id')
    .leftJoin('invites', 'invites.id', 'visits.invite_id')
    .select([
      'visits.id',
      'visits.seq',
      'visits.org_id',
      'visits.location_id',
      'visits.visitor_id',
      'visits.host_id',
      'visits.invite_id',
      'visits.group_id',
      'visits.record_encrypted',
      'visits.field_revisions',
      'visits.status',
      'visits.source',
      'visits.held',
      'visits.refused',
      'visits.escalated',
      'visits.unreachable',
      'visits.details_missing',
      'visits.scheduled_start',
      'visits.scheduled_end',
      'visits.pending_since',
      'visits.approved_at',
      'visits.checked_in_at',
      'visits.checked_out_at',
      'visits.checkout_recorded_at',
      'visits.created_by',
      'visits.created_at',
      'host.full_name as host_name',
      'host.email as host_email',
      'host.phone as host_phone',
      'host.active as host_active',
      'locations.name as location_name',
      'locations.timezone',
      'invites.expires_at',
      'invites.sent_at',
      'invites.send_status',
      'invites.send_failure',
      'invites.repeats',
      'invites.filled_ahead',
      'invites.language',
    ]);

type VisitRow = InferResult<ReturnType<typeof selectVisits>>[number];

const iso = (time: Date | null) => time && time.toISOString();

const inviteOf = (row: VisitRow): Visit['invite'] =>
  row.invite_id && row.expires_at && row.send_status
    ? {
        id: row.invite_id,
        visit_id: row.id,
        expires_at: row.expires_at.toISOString(),
        sent_at: iso(row.sent_at),
        send_status: row.send_status,
        send_failure: row.send_failure,
        repeats: Boolean(row.repeats),
        filled_ahead: Boolean(row.filled_ahead),
        language: row.language ?? 'en',
      }
    : null;

/** A row decrypted, as an administrator would see it. For anyone else, pass it through `shownTo`. */
export function openVisit(cipher: Cipher, row: VisitRow): Visit {
  const record = openRecord(cipher, row);
  return {
    id: row.id,
    org_id: row.org_id,
    location_id: row.location_id,
    visitor_id: row.visitor_id,
    host_id: row.host_id,
    group_id: row.group_id,
    purpose: record.purpose,
    answers: record.answers,
    rejected_reason: record.rejected_reason,
    cancel_note: record.cancel_note,
    status: row.status,
    source: row.source,
    held: row.held,
    refused: row.refused,
    escalated: row.escalated,
    unreachable: row.unreachable,
    details_missing: row.details_missing,
    scheduled_start: iso(row.scheduled_start),
    scheduled_end: iso(row.scheduled_end),
    pending_since: iso(row.pending_since),
    approved_at: iso(row.approved_at),
    checked_in_at: iso(row.checked_in_at),
    checked_out_at: iso(row.checked_out_at),
    checkout_recorded_at: iso(row.checkout_recorded_at),
    created_by: row.created_by,
    created_at: row.created_at.toISOString(),
    visitor:
      row.visitor_id && record.visitor
        ? { id: row.visitor_id, ...record.visitor }
        : null,
    host: {
      id: row.host_id,
      full_name: row.host_name,
      email: row.host_email,
      phone: row.host_phone,
      active: row.host_active,
    },
    location: {
      id: row.location_id,
      name: row.location_name,
      timezone: row.timezone,
    },
    invite: inviteOf(row),
  };
}

/** Someone who only hosts a visit sees neither the ID number nor a security hold. */
export const shownTo = (actor: Actor, visit: Visit): Visit =>
  runsDesk(actor, visit.location_id)
    ? visit
    : {
        ...visit,
        held: false,
        refused: false,
        visitor: visit.visitor && { ...visit.visitor, id_number: null },
      };

/** A visit that this member may see, whole, with its row. */
export async function findVisit(
  ctx: Context,
  db: Db,
  member: Member,
  id: string,
) {
  const row = await selectVisits(db)
    .where('visits.id', '=', id)
    .where(seenBy(member))
    .executeTakeFirstOrThrow(notFound);
  const cipher = await ctx.keys.of(db, member.org_id);
  return { row, cipher, visit: openVisit(cipher, row) };
}

/** A visit as a reply to this member. */
export const showVisit: (
  ...question: Parameters<typeof findVisit>
) => Promise<Visit> = async (ctx, db, member, id) =>
  shownTo(member, (await findVisit(ctx, db, member, id)).visit);

/** For jobs and signed links, which act for no member. Undefined once the visit is deleted. */
export async function readVisit(ctx: Context, db: Db, id: string) {
  const row = await selectVisits(db)
    .where('visits.id', '=', id)
    .executeTakeFirst();
  return row && openVisit(await ctx.keys.of(db, row.org_id), row);
}
