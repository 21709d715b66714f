import { sql } from 'kysely';
import { anyOf, type Db } from '../../platform/database';
import { removeUnusedInvites } from '../ledger/delete';
import { removeUnusedVisitors } from '../visits/visitors';

interface Finished {
  id: string;
  visitor_id: string | null;
  invite_id: string | null;
}

/** What hosts wrote of these visitors during a roll call. */
export const eraseRollCallNotes = (trx: Db, visitIds: string[]) =>
  trx
    .updateTable('roll_call_people')
    .set({ note_encrypted: null })
    .where('id', '=', anyOf(visitIds))
    .where('note_encrypted', 'is not', null)
    .execute();

/** A series keeps its invitation, and so its code, until its last date is purged. */
async function removeSpentInvites(trx: Db, ids: string[]) {
  if (ids.length === 0) return;
  const stillNamed = trx
    .selectFrom('visits')
    .select('invite_id')
    .where('invite_id', '=', anyOf(ids))
    .where('visitor_id', 'is not', null);
  await trx
    .updateTable('visits')
    .set({ invite_id: null })
    .where('invite_id', '=', anyOf(ids))
    .where('invite_id', 'not in', stillNamed)
    .execute();
  await removeUnusedInvites(trx, ids);
}

/** Takes all that is personal from these locked visits. Their host, status and times stay, and so every count. */
export async function stripVisits(trx: Db, visits: Finished[], now: Date) {
  const ids = visits.map(visit => visit.id);
  // Not by `moveVisits`, whose signal for each visit would keep every open app refetching.
  await sql`
    with stripped as (
      update visits set visitor_id = null, record_encrypted = null, drawings_encrypted = null,
        field_revisions = '{}', search_terms = '{}', cleared_matches = '{}'
      where id = ${anyOf(ids)}
      returning org_id, location_id, id)
    insert into visit_events (org_id, location_id, visit_id, type, at)
    select org_id, location_id, id, 'deleted_field', ${now} from stripped`.execute(
    trx,
  );
  await eraseRollCallNotes(trx, ids);
  const idsIn = (column: keyof Finished) =>
    visits.flatMap(visit => visit[column] ?? []);
  await removeUnusedVisitors(trx, idsIn('visitor_id'));
  await removeSpentInvites(trx, idsIn('invite_id'));
}
