import { randomUUID } from 'node:crypto';
import { anyOf, type Db } from '../../platform/database';
import { notFound } from '../../platform/http';
import { sheetDownload } from '../../platform/sheets';
import { recordAudit } from '../audit/record';
import type { Handler } from '../feature';
import { deleteVisits } from '../ledger/delete';
import { pickVisits } from '../ledger/export/pick';
import { visitSheet } from '../ledger/export/visit-sheet';
import { allOf, visitsWhere } from '../ledger/filters';
import { seenBy } from '../visits/scope';
import { eraseRollCallNotes } from './strip';

const selectTicked = (db: Db, orgId: string, ids: string[]) =>
  db
    .selectFrom('visits')
    .select('id')
    .where('org_id', '=', orgId)
    .where('id', '=', anyOf(ids));

/** One that was deleted since it was ticked is passed over, unless none is left. */
async function idsOf(ticked: ReturnType<typeof selectTicked>) {
  const visits = await ticked.orderBy('seq').execute();
  if (visits.length === 0) throw notFound();
  return visits.map(visit => visit.id);
}

export const selectPersonalData: Handler<'selectPersonalData'> = async (
  { db },
  { caller: { id: user_id, org_id }, body },
) => {
  const selection = {
    id: randomUUID(),
    visit_ids: await idsOf(selectTicked(db, org_id, body.visit_ids)),
  };
  await db
    .insertInto('visit_selections')
    .values({ user_id, org_id, ...selection })
    .onConflict(conflict => conflict.column('user_id').doUpdateSet(selection))
    .execute();
  return { id: selection.id };
};

export const exportPersonalData: Handler<'exportPersonalData'> = async (
  ctx,
  { caller, params, query: { format }, reply },
) => {
  const { visit_ids } = await ctx.db
    .selectFrom('visit_selections')
    .select('visit_ids')
    .where('user_id', '=', caller.id)
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  const picked = await pickVisits(
    ctx.db,
    caller.org_id,
    allOf(seenBy(caller), visitsWhere('visits.id', '=', anyOf(visit_ids))),
  );
  const count = picked.seqs.length;
  if (count === 0) throw notFound();
  const sheet = await visitSheet(ctx, caller, picked);
  await recordAudit(ctx, ctx.db, caller, 'visits_exported', { count });
  return sheetDownload(reply, { name: 'personal-data', format }, sheet);
};

export const erasePersonalData: Handler<'erasePersonalData'> = (
  ctx,
  { caller, body },
) =>
  ctx.db.transaction().execute(async trx => {
    const ticked = selectTicked(trx, caller.org_id, body.visit_ids);
    const ids = await idsOf(ticked.forUpdate());
    const count = await deleteVisits(trx, caller.org_id, ids);
    await eraseRollCallNotes(trx, ids);
    await recordAudit(ctx, trx, caller, 'visits_erased', { count });
    return { count };
  });
