import type { VisitFilters } from '@anteroom/contract';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Db, Tables } from '../../platform/database';
import { notFound } from '../../platform/http';
import type { Context, Member } from '../context';
import { seenBy } from '../visits/scope';
import { dayRange } from './day-range';
import { hasLocationOrHost, hasStatus } from './search-index';

export type Condition = Expression<SqlBool>;

/** The visits that a member's filters leave, but for the search text. */
export interface Selection {
  where: Condition;
  /** The part of the organisation's log in which they all lie, which an index gives in order. */
  span: Condition;
  /** Whether the span leaves out visits between its own. */
  isScattered: boolean;
  /** None of them was created before this time. */
  since: number;
  /** As much of `where` as the search index can answer. */
  indexed: Condition;
}

export const visitsWhere = expressionBuilder<Tables, 'visits'>();

export const allOf = (...conditions: (Condition | undefined)[]) =>
  visitsWhere.and(conditions.filter(condition => condition !== undefined));

/** The contract's `waitsOn`, as a condition. */
function waitingOn(member: Member) {
  const unattended =
    member.role === 'admin'
      ? sql`visits.escalated or not (select active from users where users.id = visits.host_id)`
      : sql`false`;
  return sql<SqlBool>`(visits.status = 'pending' and not visits.held
    and (visits.host_id = ${member.id} or ${unattended}))`;
}

function refuseUnknownIds(db: Db, orgId: string, filters: VisitFilters) {
  const named = [
    ['locations', 'id', filters.location_id],
    ['users', 'id', filters.host_id],
    ['invites', 'id', filters.invite_id],
    ['visits', 'group_id', filters.group_id],
  ] as const;
  return Promise.all(
    named.map(
      ([table, column, id]) =>
        id &&
        db
          .selectFrom(table)
          .select('org_id')
          .where('org_id', '=', orgId)
          .where(sql.ref(column), '=', id)
          .limit(1)
          .executeTakeFirstOrThrow(notFound),
    ),
  );
}

export async function selectionOf(
  ctx: Context,
  member: Member,
  filters: VisitFilters,
): Promise<Selection> {
  const { org_id } = member;
  const { status, location_id, host_id, group_id, invite_id } = filters;
  const [days] = await Promise.all([
    dayRange(ctx, org_id, filters),
    refuseUnknownIds(ctx.db, org_id, filters),
  ]);
  // Most of an archive is checked out, so that status narrows too little to be worth an index's time.
  const rareStatus = status?.includes('checked_out') ? undefined : status;
  const narrowings = [
    member.role === 'host'
      ? visitsWhere('visits.host_id', '=', member.id)
      : undefined,
    location_id
      ? visitsWhere('visits.location_id', '=', location_id)
      : undefined,
    host_id ? visitsWhere('visits.host_id', '=', host_id) : undefined,
    rareStatus && visitsWhere('visits.status', 'in', rareStatus),
    days?.span,
  ];
  return {
    span: allOf(visitsWhere('visits.org_id', '=', org_id), ...narrowings),
    isScattered: narrowings.some(Boolean),
    since: days?.since ?? -Infinity,
    indexed: allOf(
      member.role === 'admin'
        ? undefined
        : hasLocationOrHost([
            member.id,
            ...(member.role === 'host' ? [] : member.location_ids),
          ]),
      ...[location_id, host_id].flatMap(id =>
        id ? hasLocationOrHost([id]) : [],
      ),
      rareStatus && hasStatus(rareStatus),
      days?.indexed,
    ),
    where: allOf(
      seenBy(member),
      visitsWhere.and({
        'visits.location_id': location_id,
        'visits.host_id': host_id,
        'visits.group_id': group_id,
        'visits.invite_id': invite_id,
      }),
      status && visitsWhere('visits.status', 'in', status),
      filters.waiting_on && waitingOn(member),
      days?.span,
      days?.exact,
    ),
  };
}
