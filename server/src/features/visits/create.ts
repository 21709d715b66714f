import { randomUUID } from 'node:crypto';
import type { Answers, VisitorDetails } from '@anteroom/contract';
import type { Insertable } from 'kysely';
import { inBatches, type Db, type Tables } from '../../platform/database';
import type { Context, Happening, Member, VisitRef } from '../context';
import type { FieldRevision } from '../forms/fields';
import { searchTermsOf } from '../ledger/search-terms';
import { screenVisitors } from '../watchlist/screening';
import { sealRecord } from './record';
import { REF_COLUMNS, recordHappenings } from './timeline';
import { sealVisitor, storedDetails } from './visitors';

type Columns = Pick<
  Insertable<Tables['visits']>,
  | 'source'
  | 'location_id'
  | 'host_id'
  | 'invite_id'
  | 'group_id'
  | 'scheduled_start'
  | 'scheduled_end'
  | 'idempotency_hash'
>;

/** One person, with one visit or each date of a series. */
export interface Arrival {
  visitor: VisitorDetails;
  /** Their row, if they are known to have one with just these details. */
  visitorId?: string;
  purpose: string;
  form?: { answers: Answers; fields: FieldRevision[] };
  visits: Columns[];
}

export const revisionsOf = (fields: FieldRevision[], answers: object) =>
  fields.filter(field => field.id in answers).map(field => field.revision);

/** The one way in: stores new visits encrypted, indexed and screened. The caller has checked location and host. */
export async function createVisits(
  ctx: Context,
  trx: Db,
  member: Member,
  arrivals: Arrival[],
) {
  const { org_id } = member;
  const now = ctx.clock.now();
  const cipher = await ctx.keys.of(trx, org_id);
  const listed = await screenVisitors(
    ctx,
    trx,
    org_id,
    arrivals.map(arrival => arrival.visitor),
  );

  const visitors: Insertable<Tables['visitors']>[] = [];
  const rows = arrivals.flatMap((arrival, at) => {
    const { visitor, purpose, form = { answers: {}, fields: [] } } = arrival;
    const sealed = sealVisitor(cipher, org_id, visitor);
    if (!arrival.visitorId) visitors.push(sealed);
    const record = {
      visitor: storedDetails(visitor),
      purpose,
      answers: form.answers,
    };
    const search_terms = searchTermsOf(cipher, visitor);
    return arrival.visits.map((columns): Insertable<Tables['visits']> => {
      const id = randomUUID();
      const isWalkIn = columns.source === 'walk_in';
      return {
        ...columns,
        id,
        org_id,
        visitor_id: arrival.visitorId ?? sealed.id,
        ...sealRecord(cipher, id, record),
        field_revisions: revisionsOf(form.fields, form.answers),
        search_terms,
        status: isWalkIn ? 'pending' : 'invited',
        pending_since: isWalkIn ? now : null,
        held: listed[at],
        created_by: member.id,
        created_at: now,
      };
    });
  });

  for (const batch of inBatches(visitors)) {
    await trx.insertInto('visitors').values(batch).execute();
  }
  const visits: VisitRef[] = [];
  for (const batch of inBatches(rows)) {
    const insert = trx.insertInto('visits').values(batch);
    visits.push(...(await insert.returning(REF_COLUMNS).execute()));
  }
  const happenings = visits.flatMap((visit): Happening[] => {
    const created = { type: 'created', actorId: member.id, visit } as const;
    return visit.held
      ? [created, { type: 'held', actorId: null, visit }]
      : [created];
  });
  await recordHappenings(ctx, trx, happenings, now);
  return visits;
}
