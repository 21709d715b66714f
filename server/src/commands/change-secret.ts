import { sql } from 'kysely';
import type { Keyring } from '../platform/crypto';
import { LISTENER_NAME, type Db } from '../platform/database';
import { StartupError } from '../platform/startup-error';

/** Wraps every organisation's key with a new secret. No visit is rewritten. */
export async function changeSecret(db: Db, keys: Keyring, next: Keyring) {
  // A server that kept the old secret would go on wrapping new keys with it.
  const servers = await sql`select from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_NAME}`.execute(
    db,
  );
  if (servers.rows.length > 0) {
    throw new StartupError(
      'Stop every Anteroom server on this database first.',
    );
  }

  await db.transaction().execute(async trx => {
    const organisations = await trx
      .selectFrom('organisations')
      .select(['id', 'data_key'])
      .forUpdate()
      .execute();
    for (const { id, data_key } of organisations) {
      await trx
        .updateTable('organisations')
        .set({ data_key: keys.rewrap(id, data_key, next) })
        .where('id', '=', id)
        .execute();
    }
    const codes = await trx
      .selectFrom('codes')
      .select(['id', 'sealed_code'])
      .execute();
    for (const { id, sealed_code } of codes) {
      await trx
        .updateTable('codes')
        .set({ sealed_code: keys.rewrap(id, sealed_code, next) })
        .where('id', '=', id)
        .execute();
    }
    await trx.deleteFrom('sessions').execute();
    await trx
      .updateTable('installation')
      .set({ key_check: next.keyCheck })
      .execute();
  });
  return 'The secret is changed. Start the servers with it as SECRET_KEY; everyone signs in again.';
}
