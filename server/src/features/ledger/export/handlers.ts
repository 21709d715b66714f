import { refuseOverRowLimit, sheetDownload } from '../../../platform/sheets';
import { recordAudit } from '../../audit/record';
import type { Handler } from '../../feature';
import { narrow } from './narrow';
import { countWhere, pickVisits } from './pick';
import { visitSheet } from './visit-sheet';

export const countExport: Handler<'countExport'> = async (
  ctx,
  { caller, query },
) => {
  const { where, count } = await narrow(ctx, caller, query);
  return { count: count ?? (await countWhere(ctx.db, where)) };
};

export const exportVisits: Handler<'exportVisits'> = async (
  ctx,
  { caller, query, reply },
) => {
  const { where, count } = await narrow(ctx, caller, query);
  if (count) refuseOverRowLimit(count);
  const picked = await pickVisits(ctx.db, caller.org_id, where);
  const sheet = await visitSheet(ctx, caller, picked);
  await recordAudit(ctx, ctx.db, caller, 'visits_exported', {
    count: picked.seqs.length,
  });
  return sheetDownload(reply, { name: 'visits', format: query.format }, sheet);
};
