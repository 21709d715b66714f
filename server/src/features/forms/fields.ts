import type { FormField, SignedTexts } from '@anteroom/contract';
import { anyOf, type Db } from '../../platform/database';
import { invalidInput } from '../../platform/http';

/** A field in one of its wordings. */
export type FieldRevision = FormField & { revision: number };

const selectFields = (db: Db, locationId: string) =>
  db
    .selectFrom('form_fields')
    .select([
      'id',
      'location_id',
      'label',
      'type',
      'required',
      'options',
      'ocr_key',
      'text',
      'position',
      'revision',
    ])
    .where('location_id', '=', locationId);

/** The form of a location that the caller has already been found to own. */
export const currentFields = (db: Db, locationId: string) =>
  selectFields(db, locationId)
    .where('retired', '=', false)
    .orderBy('position')
    .execute();

/** The form, and with it any of the answered fields that were removed while someone was typing. */
async function withRemoved(
  db: Db,
  locationId: string,
  answers: object,
): Promise<FieldRevision[]> {
  const current = await currentFields(db, locationId);
  const others = Object.keys(answers).filter(
    id => !current.some(field => field.id === id),
  );
  if (others.length === 0) return current;
  const removed = await selectFields(db, locationId)
    .distinctOn('id')
    .where('id', '=', anyOf(others))
    .orderBy('id')
    .orderBy('revision', 'desc')
    .execute();
  return [...current, ...removed.map(field => ({ ...field, required: false }))];
}

async function asSigned(db: Db, field: FieldRevision, text?: string | null) {
  if (text === undefined || text === field.text) return field;
  const wordings = await selectFields(db, field.location_id)
    .where('id', '=', field.id)
    .where('type', '=', field.type)
    .orderBy('revision', 'desc')
    .execute();
  const signed = wordings.find(wording => wording.text === text);
  if (!signed) throw invalidInput({ [`signed_texts.${field.id}`]: 'invalid' });
  return { ...signed, required: field.required };
}

/** The fields to check and store an entry under. A text that was reworded after it was signed is in its old wording. */
export async function fieldsForEntry(
  db: Db,
  locationId: string,
  { answers, signed_texts }: { answers: object; signed_texts: SignedTexts },
) {
  const fields: FieldRevision[] = [];
  for (const field of await withRemoved(db, locationId, answers)) {
    fields.push(await asSigned(db, field, signed_texts[field.id]));
  }
  return fields;
}

export const fieldsAsAsked = async (
  db: Db,
  locationId: string,
  revisions: number[],
) =>
  revisions.length === 0
    ? []
    : selectFields(db, locationId)
        .where('revision', '=', anyOf(revisions))
        .orderBy('position')
        .execute();
