import type { VisitFilters } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import type { Context, Member } from '../../context';
import { selectionOf } from '../filters';
import { candidatesOf, prepareSearch } from '../search';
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

  const { candidates } = await db
    .selectFrom('visits')
    .select(sql<number[] | null>`json_agg(seq)`.as('candidates'))
    .where(where)
    .where(candidatesOf(search))
    .executeTakeFirstOrThrow();
  const found: number[] = [];
  for await (const rows of readInBatches(db, cipher, candidates ?? [])) {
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
