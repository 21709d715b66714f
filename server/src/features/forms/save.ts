import type { FieldDesign } from '@anteroom/contract';
import { anyOf, type Db } from '../../platform/database';
import { notFound } from '../../platform/http';
import { recordAudit } from '../audit/record';
import type { Handler } from '../feature';
import { announceSetup } from '../locations/announce';
import { lockLocation } from '../locations/find';
import { currentFields } from './fields';

/** What gives a past answer its meaning. A change to any of it makes a new revision. */
const WORDING = ['id', 'label', 'type', 'text', 'ocr_key'] as const;

/** An id may be that of a removed field, as two administrators can edit at once, but never another form's. */
async function requireOwnIds(
  trx: Db,
  locationId: string,
  items: FieldDesign[],
) {
  const ids = items.flatMap(item => item.id ?? []);
  const own = await trx
    .selectFrom('form_fields')
    .select('id')
    .distinct()
    .where('location_id', '=', locationId)
    .where('id', '=', anyOf(ids))
    .execute();
  if (own.length < ids.length) throw notFound();
}

/** Guests who filled in the form before it gained a required field are no longer ready. */
const askGuestsAgain = (trx: Db, orgId: string, locationId: string) =>
  trx
    .updateTable('invites')
    .set({ filled_ahead: false })
    .where('filled_ahead', '=', true)
    .where(
      'id',
      'in',
      trx
        .selectFrom('visits')
        .select('invite_id')
        .where('org_id', '=', orgId)
        .where('status', '=', 'invited')
        .where('location_id', '=', locationId),
    )
    .execute();

export const saveForm: Handler<'saveForm'> = (ctx, { caller, params, body }) =>
  ctx.db.transaction().execute(async trx => {
    const { id, org_id, name } = await lockLocation(
      trx,
      caller.org_id,
      params.id,
    );
    await requireOwnIds(trx, id, body.items);
    const before = await trx
      .updateTable('form_fields')
      .set({ retired: true })
      .where('location_id', '=', id)
      .where('retired', '=', false)
      .returningAll()
      .execute();

    for (const [position, item] of body.items.entries()) {
      const row = { ...item, id: item.id ?? undefined, position };
      const unchanged = before.find(field =>
        WORDING.every(part => field[part] === item[part]),
      );
      const write = unchanged
        ? trx
            .updateTable('form_fields')
            .set({ ...row, retired: false })
            .where('revision', '=', unchanged.revision)
        : trx
            .insertInto('form_fields')
            .values({ ...row, org_id, location_id: id });
      await write.execute();
    }

    const asksForMore = body.items.some(
      item =>
        item.required &&
        !before.some(field => field.id === item.id && field.required),
    );
    if (asksForMore) await askGuestsAgain(trx, org_id, id);
    await recordAudit(ctx, trx, caller, 'form_changed', { id, name });
    await announceSetup(trx, org_id);
    return { items: await currentFields(trx, id) };
  });
