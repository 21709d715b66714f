import type { Language } from '@anteroom/contract';
import type { Insertable } from 'kysely';
import type { Db, Tables } from '../../platform/database';
import { insertStartingForm } from '../forms/starting-form';

export async function insertLocation(
  db: Db,
  values: Insertable<Tables['locations']>,
  language: Language,
) {
  const location = await db
    .insertInto('locations')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertStartingForm(db, location, language);
  return location;
}
