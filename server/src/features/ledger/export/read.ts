import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { anyOf, inBatches, type Db } from '../../../platform/database';

const BATCH_ROWS = 250;
const ROWS_A_TURN = 50;

const epochMs = (column: string) =>
  sql<number | null>`1000 * date_part('epoch', ${sql.ref(column)})`;

const readBatch = (db: Db, ids: string[]) =>
  db
    .selectFrom('visits')
    .innerJoin('users as host', 'host.id', 'visits.host_id')
    .innerJoin('locations', 'locations.id', 'visits.location_id')
    .leftJoin('visitors', 'visitors.id', 'visits.visitor_id')
    .select([
      'visits.id',
      'visits.visitor_id',
      'visits.status',
      'visits.notes_encrypted',
      'visitors.details_encrypted',
      'host.full_name as host_name',
      'locations.name as location_name',
      'locations.timezone',
      'visits.field_revisions',
      epochMs('visits.checked_in_at').as('checked_in_ms'),
      epochMs('visits.checked_out_at').as('checked_out_ms'),
    ])
    .where('visits.id', '=', anyOf(ids))
    .orderBy('visits.day_at')
    .orderBy('visits.seq')
    .execute();

export type ExportRow = Awaited<ReturnType<typeof readBatch>>[number];

/** A few rows in each turn of the event loop, so that decrypting them keeps no other request waiting. */
async function* inTurns(rows: ExportRow[]) {
  for (const few of inBatches(rows, ROWS_A_TURN)) {
    await setImmediate();
    yield few;
  }
}

/** These visits, a batch at a time. No connection is held in between, so a slow download cannot starve the pool. */
export async function* readInBatches(db: Db, ids: string[]) {
  let ready: ExportRow[] = [];
  for (const batch of inBatches(ids, BATCH_ROWS)) {
    // The database reads this batch while the caller decrypts the one before, and may never ask for it.
    const reading = readBatch(db, batch);
    reading.catch(() => {});
    yield* inTurns(ready);
    ready = await reading;
  }
  yield* inTurns(ready);
}
