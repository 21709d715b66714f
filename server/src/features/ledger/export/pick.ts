import { EXPORT_ROW_LIMIT } from '@anteroom/contract';
import { sql } from 'kysely';
import type { Db } from '../../../platform/database';
import { refuseOverRowLimit } from '../../../platform/sheets';
import type { Condition } from '../filters';
import { SEQS_AND_SIZES, SIZE, type SizedVisits } from './batches';

/** Earliest first. */
export interface PickedVisits extends SizedVisits {
  /** The wordings of fields that they answer. */
  revisions: number[];
  hasIdNumber: boolean;
}

export async function countWhere(db: Db, where: Condition) {
  const { count } = await db
    .selectFrom('visits')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(where)
    .executeTakeFirstOrThrow();
  return count;
}

/** What a file's rows and columns will be. Refuses more visits than one holds. */
export async function pickVisits(db: Db, orgId: string, where: Condition) {
  const { rows } = await sql<PickedVisits>`
    with picked as (
      select seq, ${SIZE}, day_at, field_revisions, visitor_id from visits where ${where} limit ${EXPORT_ROW_LIMIT + 1})
    select ${SEQS_AND_SIZES},
      array(select distinct unnest(field_revisions) from picked) as revisions,
      exists (select from picked join visitors on visitors.id = visitor_id
        where org_id = ${orgId} and id_number_encrypted is not null) as "hasIdNumber"
    from (select seq, size from picked order by day_at, seq) ordered`.execute(
    db,
  );
  const picked = rows[0]!;
  if (picked.seqs.length > EXPORT_ROW_LIMIT) {
    refuseOverRowLimit(
      Math.max(picked.seqs.length, await countWhere(db, where)),
    );
  }
  return picked;
}
