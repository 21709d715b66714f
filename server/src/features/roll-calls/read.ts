import type { RollCall } from '@anteroom/contract';
import { sql, type InferResult, type SqlBool } from 'kysely';
import { anyOf, type Db } from '../../platform/database';
import { notFound } from '../../platform/http';
import type { Context, Member } from '../context';
import { readCursor, toPage } from '../cursor';
import type { Handler } from '../feature';
import { openPeople, selectListed, selectPresent } from './people';
import { runBy } from './scope';

export const knownAs = (id: string) =>
  sql<SqlBool>`(roll_calls.id = ${id} or ${id} = any(roll_calls.start_ids))`;

export const selectRollCalls = (db: Db, orgId: string) =>
  db
    .selectFrom('roll_calls')
    .innerJoin('locations', 'locations.id', 'roll_calls.location_id')
    .innerJoin('users as starter', 'starter.id', 'roll_calls.started_by')
    .leftJoin('users as ender', 'ender.id', 'roll_calls.ended_by')
    .selectAll('roll_calls')
    .select([
      'locations.name',
      'locations.timezone',
      'starter.full_name as starter',
      'ender.full_name as ender',
    ])
    .where('roll_calls.org_id', '=', orgId)
    .orderBy('roll_calls.seq', 'desc');

type Row = InferResult<ReturnType<typeof selectRollCalls>>[number];

export const headingOf = (row: Row) => ({
  id: row.id,
  location: { id: row.location_id, name: row.name, timezone: row.timezone },
  started_at: row.started_at.toISOString(),
  started_by: row.starter,
  ended_at: row.ended_at?.toISOString() ?? null,
  ended_by: row.ender,
});

async function withPeople(ctx: Context, row: Row): Promise<RollCall> {
  const cipher = await ctx.keys.of(ctx.db, row.org_id);
  const people = await selectListed(ctx.db, row.id).execute();
  return {
    ...headingOf(row),
    start_ids: row.start_ids,
    people: openPeople(cipher, people),
  };
}

export async function showRollCall(ctx: Context, member: Member, id: string) {
  const row = await selectRollCalls(ctx.db, member.org_id)
    .where(runBy(member))
    .where(knownAs(id))
    .executeTakeFirstOrThrow(notFound);
  return withPeople(ctx, row);
}

export const listOpenRollCalls: Handler<'listOpenRollCalls'> = async (
  ctx,
  { caller },
) => {
  const rows = await selectRollCalls(ctx.db, caller.org_id)
    .where(runBy(caller))
    .where('ended_at', 'is', null)
    .execute();
  return {
    items: await Promise.all(rows.map(row => withPeople(ctx, row))),
    next_cursor: null,
  };
};

const countPeople = (condition: string) =>
  sql<number>`(select count(*)::int from roll_call_people
    where roll_call_id = roll_calls.id and ${sql.raw(condition)})`;

export const listRollCalls: Handler<'listRollCalls'> = async (
  ctx,
  { caller, query },
) => {
  const before = readCursor<number>(ctx, 'roll-calls', query.cursor);
  const rows = await selectRollCalls(ctx.db, caller.org_id)
    .select([countPeople('safe').as('safe'), countPeople('true').as('total')])
    .where(runBy(caller))
    .where('ended_at', 'is not', null)
    .where('roll_calls.seq', '<', before ?? Number.MAX_SAFE_INTEGER)
    .limit(query.limit + 1)
    .execute();
  const page = toPage(ctx, 'roll-calls', rows, query.limit, row => row.seq);
  return {
    ...page,
    items: page.items.map(row => ({
      ...headingOf(row),
      safe: row.safe,
      total: row.total,
    })),
  };
};

export const listRosters: Handler<'listRosters'> = async (ctx, { caller }) => {
  const locations = await ctx.db
    .selectFrom('locations')
    .select(['id', 'name', 'timezone'])
    .where(runBy(caller))
    .where('archived', '=', false)
    .orderBy('name')
    .execute();
  const present = await selectPresent(ctx.db)
    .where('visits.org_id', '=', caller.org_id)
    .where('visits.location_id', '=', anyOf(locations.map(({ id }) => id)))
    .execute();
  const cipher = await ctx.keys.of(ctx.db, caller.org_id);
  const items = locations.map(location => ({
    location,
    people: openPeople(
      cipher,
      present.filter(row => row.location_id === location.id),
    ),
  }));
  return { items, next_cursor: null };
};
