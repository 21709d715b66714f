import { RECORDS_DELETED } from '@anteroom/contract';
import { publish } from '../../platform/bus';
import { anyOf, type Db } from '../../platform/database';
import { recordAudit } from '../audit/record';
import type { Handler } from '../feature';
import { claimVisit } from '../visits/change';
import { audienceOf } from '../visits/scope';
import { REF_COLUMNS, announceChange } from '../visits/timeline';
import { removeUnusedVisitors } from '../visits/visitors';

/** Removes those of these invitations that no visit uses any more, and with them their codes. */
export async function removeUnusedInvites(trx: Db, ids: string[]) {
  // As with visitors, the lock makes the later of two deletes see the earlier one.
  await trx
    .selectFrom('invites')
    .select('id')
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
  const used = trx
    .selectFrom('visits')
    .select('invite_id')
    .where('invite_id', '=', anyOf(ids));
  await trx
    .deleteFrom('invites')
    .where('id', '=', anyOf(ids))
    .where('id', 'not in', used)
    .execute();
}

/**
 * Deletes visits with their answers, events and search terms, and the visitors and invitations that only they used.
 * Queued jobs hold only ids, and end when they find no visit. Returns how many went.
 */
export async function deleteVisits(trx: Db, orgId: string, ids: string[]) {
  const deleted = await trx
    .deleteFrom('visits')
    .where('org_id', '=', orgId)
    .where('id', '=', anyOf(ids))
    .returning([...REF_COLUMNS, 'visits.visitor_id'])
    .execute();
  if (deleted.length === 0) return 0;
  await removeUnusedVisitors(
    trx,
    deleted.flatMap(visit => visit.visitor_id ?? []),
  );
  await removeUnusedInvites(
    trx,
    deleted.flatMap(visit => visit.invite_id ?? []),
  );
  const audience = new Set(deleted.flatMap(visit => audienceOf(orgId, visit)));
  await publish(
    trx,
    [...audience].map(room => ({
      kind: 'emit',
      rooms: [room],
      event: RECORDS_DELETED,
      payload: {},
    })),
  );
  await announceChange(trx, deleted);
  return deleted.length;
}

export const deleteVisit: Handler<'deleteVisit'> = (
  ctx,
  { caller, params: { id } },
) =>
  ctx.db.transaction().execute(async trx => {
    await claimVisit(ctx, trx, caller, id, 'delete');
    await deleteVisits(trx, caller.org_id, [id]);
    await recordAudit(ctx, trx, caller, 'visit_deleted', { id });
  });
