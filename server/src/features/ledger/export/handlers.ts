import { sheetDownload } from '../../../platform/sheets';
import { recordAudit } from '../../audit/record';
import type { Handler } from '../../feature';
import { countVisits, pickVisits } from './pick';
import { visitSheet } from './visit-sheet';

export const countExport: Handler<'countExport'> = async (
  ctx,
  { caller, query },
) => ({ count: await countVisits(ctx, caller, query) });

export const exportVisits: Handler<'exportVisits'> = async (
  ctx,
  { caller, query, reply },
) => {
  const chosen = await pickVisits(ctx, caller, query);
  const sheet = await visitSheet(ctx, caller, chosen);
  await recordAudit(ctx, ctx.db, caller, 'visits_exported', {
    count: chosen.ids.length,
  });
  return sheetDownload(reply, { name: 'visits', format: query.format }, sheet);
};
