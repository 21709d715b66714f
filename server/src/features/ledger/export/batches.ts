import { sql } from 'kysely';

const BATCH_ROWS = 500;
/** Long answers make a record many times its usual size. Past this, a batch in hex is costly for V8 to hold. */
const BATCH_BYTES = 62_000;

/** Visits, with the size in bytes of each one's record. */
export interface SizedVisits {
  seqs: number[];
  sizes: number[];
}

export const SIZE = sql`coalesce(octet_length(record_encrypted), 0) as size`;
/** `SizedVisits`, from rows with `seq` and `SIZE`. */
export const SEQS_AND_SIZES = sql`coalesce(json_agg(seq), '[]') as seqs, coalesce(json_agg(size), '[]') as sizes`;

export function* batchesOf({ seqs, sizes }: SizedVisits) {
  for (let start = 0, end = 0; start < seqs.length; start = end) {
    const last = Math.min(start + BATCH_ROWS, seqs.length);
    let bytes = 0;
    do bytes += sizes[end++]!;
    while (end < last && bytes + sizes[end]! <= BATCH_BYTES);
    yield seqs.slice(start, end);
  }
}
