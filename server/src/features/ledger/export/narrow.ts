import type { VisitFilters } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import type { Context, Member } from '../../context';
import { allOf, selectionOf } from '../filters';
import { candidatesOf, prepareSearch } from '../search';
import { SEQS_AND_SIZES, SIZE, type SizedVisits } from './batches';
import { readInBatches } from './read';

/** The log's filters as a condition. Only decryption can settle search text, and that gives the count as well. */
export async function narrow(
  ctx: Context,
  member: Member,
  filters: VisitFilters,
) {
  const { db } = ctx;
  const cipher = await ctx.keys.of(db, member.org_id);
  const { where } = await selectionOf(ctx, member, filters);
  const search = await prepareSearch(db, cipher, member.org_id, filters.q);
  if (!search) return { where };

  const candidates = await sql<SizedVisits>`select ${SEQS_AND_SIZES}
    from (select seq, ${SIZE} from visits where ${allOf(where, candidatesOf(search))}) candidates`.execute(
    db,
  );
  const found: number[] = [];
  for await (const rows of readInBatches(db, cipher, candidates.rows[0]!)) {
    for (const { seq, record, hostName } of rows) {
      const { visitor } = record;
      if (search.matches(visitor?.full_name, visitor?.company, hostName)) {
        found.push(seq);
      }
    }
  }
  return {
    where: sql<SqlBool>`visits.seq in (select unnest(${found}::bigint[]))`,
    count: found.length,
  };
}
