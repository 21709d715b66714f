import { recordAudit } from '../audit/record';
import type { Handler } from '../feature';
import { announceSetup } from '../locations/announce';
import { findLocation, lockLocation } from '../locations/find';
import { visitsDue } from './due';

export const previewRetention: Handler<'previewRetention'> = async (
  ctx,
  { caller, params, query },
) => {
  const location = await findLocation(ctx.db, caller.org_id, params.id);
  return visitsDue(ctx.db, location, query.days, ctx.clock.now())
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
};

export const setRetention: Handler<'setRetention'> = (
  ctx,
  { caller, params: { id }, body: { days } },
) =>
  ctx.db.transaction().execute(async trx => {
    const location = await lockLocation(trx, caller.org_id, id);
    if (location.retention_days === days) return location;
    await trx
      .updateTable('locations')
      .set({ retention_days: days })
      .where('id', '=', id)
      .execute();
    const action = days ? 'retention_set' : 'retention_ended';
    await recordAudit(ctx, trx, caller, action, {
      id,
      name: location.name,
      days: days ?? undefined,
    });
    await announceSetup(trx, caller.org_id);
    return { ...location, retention_days: days };
  });
