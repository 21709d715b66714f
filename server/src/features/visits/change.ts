import {
  refusalOf,
  type EventChannel,
  type Visit,
  type VisitAction,
  type VisitEventType,
  type VisitStatus,
} from '@anteroom/contract';
import type { Updateable } from 'kysely';
import { anyOf, type Db, type Tables } from '../../platform/database';
import { Refusal } from '../../platform/http';
import type { Context, Member } from '../context';
import { findVisit, showVisit } from './read';
import { openRecord, sealRecord, type VisitRecord } from './record';
import { REF_COLUMNS, recordHappenings } from './timeline';

// The one road: every change to a stored visit ends in `moveVisits`, and a person's begins in `claimVisit`.

export interface Move {
  event: VisitEventType;
  channel?: EventChannel;
  set?: Updateable<Tables['visits']>;
}

/** Changes those of the visits that are still in one of the statuses `from`, and returns them. */
export async function moveVisits(
  ctx: Context,
  trx: Db,
  which: { ids: string[]; from: readonly VisitStatus[] },
  move: Move & { actorId: string | null; at?: Date },
) {
  const found = await trx
    .selectFrom('visits')
    .select(REF_COLUMNS)
    .where('id', '=', anyOf(which.ids))
    .where('status', '=', anyOf(which.from))
    .orderBy('seq')
    .forNoKeyUpdate()
    .execute();
  const before = new Map(found.map(visit => [visit.id, visit]));
  const moved = move.set
    ? await trx
        .updateTable('visits')
        .set(move.set)
        .where('id', '=', anyOf([...before.keys()]))
        .returning(REF_COLUMNS)
        .execute()
    : found;
  await recordHappenings(
    ctx,
    trx,
    moved.map(visit => ({
      type: move.event,
      channel: move.channel,
      actorId: move.actorId,
      visit,
      before: before.get(visit.id),
    })),
    move.at,
  );
  return moved;
}

/** Locks a visit and reads it, if the rules let this member take this action on it now. */
export async function claimVisit(
  ctx: Context,
  trx: Db,
  member: Member,
  id: string,
  action: VisitAction,
) {
  await trx
    .selectFrom('visits')
    .select('id')
    .where('org_id', '=', member.org_id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
  const found = await findVisit(ctx, trx, member, id);
  const now = ctx.clock.now();
  const refusal = refusalOf(member, action, found.visit, now);
  if (refusal) throw new Refusal(refusal);
  return { ...found, trx, now };
}

export type Claim = Awaited<ReturnType<typeof claimVisit>>;
export type Change = Move & { record?: Partial<VisitRecord> };

export const resealRecord = (
  { cipher, row }: Claim,
  changes: Partial<VisitRecord>,
) => sealRecord(cipher, row.id, { ...openRecord(cipher, row), ...changes });

/** One action by one member, in one transaction. `plan` says what it changes, or throws to refuse. */
export function changeVisit(
  ctx: Context,
  member: Member,
  id: string,
  action: VisitAction,
  plan: (claim: Claim) => Change | Promise<Change>,
): Promise<Visit> {
  return ctx.db.transaction().execute(async trx => {
    const claim = await claimVisit(ctx, trx, member, id, action);
    const { record, ...move } = await plan(claim);
    if (record) move.set = { ...move.set, ...resealRecord(claim, record) };
    await moveVisits(
      ctx,
      trx,
      { ids: [id], from: [claim.visit.status] },
      { ...move, actorId: member.id, at: claim.now },
    );
    return showVisit(ctx, trx, member, id);
  });
}
