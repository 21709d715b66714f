import type { Db } from '../../platform/database';
import { Refusal, notFound } from '../../platform/http';

/** Someone who can be given a visit. Deactivating them, which locks them for update, waits for this transaction. */
export async function holdActiveHost(trx: Db, orgId: string, id: string) {
  const host = await trx
    .selectFrom('users')
    .select(['id', 'active'])
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirstOrThrow(notFound);
  if (!host.active) throw new Refusal('host_inactive');
  return host;
}
