import { anyOf, type Db } from '../../platform/database';
import { Refusal, notFound } from '../../platform/http';

const selectLocation = (db: Db, orgId: string, id: string) =>
  db
    .selectFrom('locations')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('id', '=', id);

export const findLocation = (db: Db, orgId: string, id: string) =>
  selectLocation(db, orgId, id).executeTakeFirstOrThrow(notFound);

/** A location that takes new visits. Archiving it, which locks it for update, waits for this transaction. */
export async function holdOpenLocation(trx: Db, orgId: string, id: string) {
  const location = await selectLocation(trx, orgId, id)
    .forKeyShare()
    .executeTakeFirstOrThrow(notFound);
  if (location.archived) throw new Refusal('location_archived');
  return location;
}

/** Locks a location against other edits, and against new visits. */
export const lockLocation = (trx: Db, orgId: string, id: string) =>
  selectLocation(trx, orgId, id).forUpdate().executeTakeFirstOrThrow(notFound);

export const locationsOf = (db: Db, orgId: string) =>
  db
    .selectFrom('locations')
    .selectAll()
    .where('org_id', '=', orgId)
    .orderBy('name')
    .execute();

/** Keeps these locations from being deleted while staff are given them. */
export async function holdLocations(trx: Db, orgId: string, ids: string[]) {
  const held = await trx
    .selectFrom('locations')
    .select('id')
    .where('org_id', '=', orgId)
    .where('id', '=', anyOf(ids))
    .forKeyShare()
    .execute();
  if (held.length < new Set(ids).size) throw notFound();
}
