import { sql, type SqlBool } from 'kysely';
import { readCursor, toPage } from '../cursor';
import type { Handler } from '../feature';
import { openVisit, selectVisits, shownTo } from '../visits/read';

const LIST = 'invites';

export const listInvites: Handler<'listInvites'> = async (
  ctx,
  { caller, query: { cursor, limit } },
) => {
  const [start, seq] = readCursor<[string, number]>(ctx, LIST, cursor) ?? [
    '-infinity',
    0,
  ];
  const nextDates = ctx.db
    .selectFrom('visits')
    .select(['id', 'seq', 'scheduled_start'])
    .select(sql`coalesce(group_id, id)`.as('party'))
    .distinctOn('invite_id')
    .where('org_id', '=', caller.org_id)
    .where('host_id', '=', caller.id)
    .where('status', '=', 'invited')
    .orderBy('invite_id')
    .orderBy('scheduled_start');
  const firstOfEachParty = ctx.db
    .selectFrom(nextDates.as('next'))
    .select('id')
    .distinctOn('party')
    .orderBy('party')
    .orderBy('scheduled_start')
    .orderBy('seq');
  const rows = await selectVisits(ctx.db)
    .where('visits.id', 'in', firstOfEachParty)
    .where(
      sql<SqlBool>`(visits.scheduled_start, visits.seq) > (${start}, ${seq})`,
    )
    .orderBy('visits.scheduled_start')
    .orderBy('visits.seq')
    .limit(limit + 1)
    .execute();

  const cipher = await ctx.keys.of(ctx.db, caller.org_id);
  const page = toPage(ctx, LIST, rows, limit, row => [
    row.scheduled_start,
    row.seq,
  ]);
  return {
    ...page,
    items: page.items.map(row => shownTo(caller, openVisit(cipher, row))),
  };
};
