import { sql } from 'kysely';
import { Refusal } from '../../platform/http';
import { recordAudit } from '../audit/record';
import { changedKeys, refuseIfReferenced } from '../edits';
import type { Handler } from '../feature';
import { keepLocalTimes } from '../invites/change-timezone';
import { announceSetup } from './announce';
import { lockLocation } from './find';
import { insertLocation } from './insert';
import { countOpenVisits } from './visit-counts';

export const createLocation: Handler<'createLocation'> = (
  ctx,
  { caller, body },
) =>
  ctx.db.transaction().execute(async trx => {
    const { org_id, language } = caller;
    const location = await insertLocation(trx, { ...body, org_id }, language);
    const { id, name } = location;
    await recordAudit(ctx, trx, caller, 'location_created', { id, name });
    await announceSetup(trx, org_id);
    return location;
  });

export const updateLocation: Handler<'updateLocation'> = (
  ctx,
  { caller, params: { id }, body },
) =>
  ctx.db.transaction().execute(async trx => {
    const { org_id } = caller;
    const before = await lockLocation(trx, org_id, id);
    const changed = changedKeys(before, body);
    if (changed.length === 0) return before;

    if (body.archived) {
      const count = await countOpenVisits(trx, { org_id, location_id: id });
      if (count > 0)
        throw new Refusal('location_in_use', { values: { count } });
    }
    const location = await trx
      .updateTable('locations')
      .set(body)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (changed.includes('timezone')) {
      await keepLocalTimes(ctx, trx, caller, location, before.timezone);
    }
    await recordAudit(ctx, trx, caller, 'location_changed', {
      id,
      name: location.name,
      changed,
    });
    await announceSetup(trx, org_id);
    return location;
  });

export const deleteLocation: Handler<'deleteLocation'> = (
  ctx,
  { caller, params: { id } },
) =>
  ctx.db.transaction().execute(async trx => {
    const { org_id, name } = await lockLocation(trx, caller.org_id, id);
    await trx
      .deleteFrom('locations')
      .where('id', '=', id)
      .execute()
      .catch(refuseIfReferenced('location_has_visits'));
    await trx
      .updateTable('users')
      .set({ location_ids: sql`array_remove(location_ids, ${id})` })
      .where('org_id', '=', org_id)
      .where(sql<boolean>`${id} = any(location_ids)`)
      .execute();
    await recordAudit(ctx, trx, caller, 'location_deleted', { id, name });
    await announceSetup(trx, org_id);
  });
