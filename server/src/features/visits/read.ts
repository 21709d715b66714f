import { runsDesk, type Actor, type Visit } from '@anteroom/contract';
import { sql, type InferResult } from 'kysely';
import type { Cipher } from '../../platform/crypto';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/http';
import type { Context, Member } from '../context';
import { openRecord } from './record';
import { seenBy } from './scope';

// PostgreSQL plans these sooner than three joins.
const RELATED = [
  sql<
    Visit['host']
  >`(select json_build_object('id', id, 'full_name', full_name, 'email', email, 'phone', phone, 'active', active)
    from users where id = visits.host_id)`.as('host'),
  sql<
    Visit['location']
  >`(select json_build_object('id', id, 'name', name, 'timezone', timezone)
    from locations where id = visits.location_id)`.as('location'),
  sql<
    Visit['invite']
  >`(select json_build_object('id', id, 'visit_id', visits.id, 'expires_at', expires_at, 'sent_at', sent_at,
      'send_status', send_status, 'send_failure', send_failure, 'repeats', repeats, 'filled_ahead', filled_ahead, 'language', language)
    from invites where id = visits.invite_id)`.as('invite'),
] as const;

/** Everything that `openVisit` needs. Callers add the scope. */
export const selectVisits = (db: Db, { skipsDrawings = false } = {}) =>
  db
    .selectFrom('visits')
    .select([
      'id',
      'seq',
      'org_id',
      'location_id',
      'visitor_id',
      'host_id',
      'invite_id',
      'group_id',
      'record_encrypted',
      (skipsDrawings
        ? sql.lit(null)
        : sql.ref<Buffer | null>('drawings_encrypted')
      ).as('drawings_encrypted'),
      'field_revisions',
      'status',
      'source',
      'held',
      'refused',
      'escalated',
      'unreachable',
      'details_missing',
      'scheduled_start',
      'scheduled_end',
      'pending_since',
      'approved_at',
      'checked_in_at',
      'checked_out_at',
      'checkout_recorded_at',
      'created_by',
      'created_at',
      ...RELATED,
    ]);

type VisitRow = InferResult<ReturnType<typeof selectVisits>>[number];

const iso = (time: Date | null) => time && time.toISOString();

/** PostgreSQL words a time in JSON with its own timezone and microseconds. */
const inviteOf = ({ invite }: VisitRow): Visit['invite'] =>
  invite && {
    ...invite,
    expires_at: new Date(invite.expires_at).toISOString(),
    sent_at: invite.sent_at && new Date(invite.sent_at).toISOString(),
  };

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
    host: row.host,
    location: row.location,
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
