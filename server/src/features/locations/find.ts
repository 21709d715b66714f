import type { Db } from '../../platform/database';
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
