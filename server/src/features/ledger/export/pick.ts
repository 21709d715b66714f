import type { VisitFilters } from '@anteroom/contract';
import { sql } from 'kysely';
import type { Db } from '../../../platform/database';
import { refuseOverRowLimit } from '../../../platform/sheets';
import type { Context, Member } from '../../context';
import { allOf, selectionOf, type Condition } from '../filters';
import { candidatesOf, prepareSearch } from '../search';
import { detailsOf } from '../visitor-details';
import { readInBatches } from './read';

export interface ChosenVisits {
  /** Earliest first. */
  ids: string[];
  /** The same visits as a condition, if there is one: PostgreSQL follows it far faster than a list. */
  where?: Condition;
}

async function countWhere(db: Db, where: Condition) {
  const { count } = await db
    .selectFrom('visits')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(where)
    .executeTakeFirstOrThrow();
  return count;
}

async function idsWhere(db: Db, where: Condition) {
  const { ids } = await db
    .selectFrom('visits')
    .select(sql<string[] | null>`json_agg(id order by day_at, seq)`.as('ids'))
    .where(where)
    .executeTakeFirstOrThrow();
  return ids ?? [];
}

/** The filters as a condition; and with search text, which only decryption can settle, the ids that match. */
async function narrow(ctx: Context, member: Member, filters: VisitFilters) {
  const { db } = ctx;
  const cipher = await ctx.keys.of(db, member.org_id);
  const { where } = await selectionOf(ctx, member, filters);
  const search = await prepareSearch(db, cipher, member.org_id, filters.q);
  if (!search) return { where };

  const candidates = await idsWhere(db, allOf(where, candidatesOf(search)));
  const found: string[] = [];
  for await (const rows of readInBatches(db, candidates)) {
    for (const row of rows) {
      const visitor = detailsOf(cipher, row);
      if (search.matches(visitor?.full_name, visitor?.company, row.host_name)) {
        found.push(row.id);
      }
    }
  }
  return { where, found };
}

export async function countVisits(
  ctx: Context,
  member: Member,
  filters: VisitFilters,
) {
  const { where, found } = await narrow(ctx, member, filters);
  return found?.length ?? countWhere(ctx.db, where);
}

export async function pickVisits(
  ctx: Context,
  member: Member,
  filters: VisitFilters,
): Promise<ChosenVisits> {
  const { where, found } = await narrow(ctx, member, filters);
  // Counting first refuses a million rows without fetching their ids.
  if (!found) refuseOverRowLimit(await countWhere(ctx.db, where));
  const ids = found ?? (await idsWhere(ctx.db, where));
  refuseOverRowLimit(ids.length);
  return found ? { ids } : { ids, where };
}
