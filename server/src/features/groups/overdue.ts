import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database';
import type { Member } from '../context';

export const ASKED_IF_LEFT = sql<SqlBool>`exists (
  select from visit_events where visit_id = visits.id and type = 'asked_if_left')`;

/** A host's guests in a group who were on site at midnight, and still are. */
export const selectOverdueGuests = (db: Db, host: Member, groupId: string) =>
  db
    .selectFrom('visits')
    .select('visits.id')
    .where('group_id', '=', groupId)
    .where('host_id', '=', host.id)
    .where('status', '=', 'checked_in')
    .where(ASKED_IF_LEFT);
