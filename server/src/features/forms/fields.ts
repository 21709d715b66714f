import type { FormField } from '@anteroom/contract';
import { anyOf, type Db } from '../../platform/database';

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
export async function fieldsForAnswers(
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
