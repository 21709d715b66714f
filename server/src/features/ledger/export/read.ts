import { setImmediate } from 'node:timers/promises';
import type { VisitStatus } from '@anteroom/contract';
import { sql } from 'kysely';
import { pMapIterable } from 'p-map';
import type { Cipher } from '../../../platform/crypto';
import { inBatches, type Db } from '../../../platform/database';
import { openRecord } from '../../visits/record';
import { SEQS_AND_SIZES, SIZE, batchesOf, type SizedVisits } from './batches';

const BATCHES_AHEAD = 2;
const ROWS_A_TURN = 125;

/** A batch comes column by column, which `pg` reads in a third of the time that its rows would take. */
interface Batch extends SizedVisits {
  ids: string[];
  /** End to end. */
  records: Buffer;
  statuses: VisitStatus[];
  revisions: number[][];
  hosts: string[];
  locations: string[];
  arrivals: (number | null)[];
  departures: (number | null)[];
}

const inSeconds = (column: string) =>
  sql`floor(date_part('epoch', ${sql.ref(column)}))::bigint`;

/** Undefined if all of these visits have been deleted. */
async function readBatch(db: Db, seqs: number[]) {
  const { rows } = await sql<Batch>`
    select ${SEQS_AND_SIZES}, json_agg(id) as ids,
      string_agg(coalesce(record_encrypted, ''), '') as records,
      json_agg(status) as statuses, json_agg(field_revisions) as revisions,
      json_agg(host_name) as hosts, json_agg(location_id) as locations,
      json_agg(${inSeconds('checked_in_at')}) as arrivals, json_agg(${inSeconds('checked_out_at')}) as departures
    from (select visits.*, ${SIZE}, host.full_name as host_name
      from visits join users host on host.id = host_id
      where seq = any(${seqs}) order by day_at, seq) batch
    having count(*) > 0`.execute(db);
  return rows[0];
}

function recordsOf({ records, sizes }: Batch) {
  let end = 0;
  return sizes.map((size, at) => {
    end += size;
    return { at, record: size > 0 ? records.subarray(end - size, end) : null };
  });
}

const openRow = (
  cipher: Cipher,
  batch: Batch,
  at: number,
  record: Buffer | null,
) => ({
  seq: batch.seqs[at]!,
  record: openRecord(cipher, {
    id: batch.ids[at]!,
    record_encrypted: record,
  }),
  status: batch.statuses[at]!,
  fieldRevisions: batch.revisions[at]!,
  hostName: batch.hosts[at]!,
  locationId: batch.locations[at]!,
  checkedInSeconds: batch.arrivals[at] ?? null,
  checkedOutSeconds: batch.departures[at] ?? null,
});

export type ExportRow = ReturnType<typeof openRow>;

/**
 * These visits, decrypted a few in each turn of the event loop so that no other request waits. No connection is held
 * between batches, so a slow download cannot starve the pool.
 */
export async function* readInBatches(
  db: Db,
  cipher: Cipher,
  visits: SizedVisits,
) {
  const batches = pMapIterable(batchesOf(visits), some => readBatch(db, some), {
    concurrency: BATCHES_AHEAD,
  });
  for await (const batch of batches) {
    if (!batch) continue;
    for (const few of inBatches(recordsOf(batch), ROWS_A_TURN)) {
      await setImmediate();
      yield few.map(({ at, record }) => openRow(cipher, batch, at, record));
    }
  }
}
