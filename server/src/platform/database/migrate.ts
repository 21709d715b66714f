import pg from 'pg';
import Postgrator from 'postgrator';
import { StartupError } from '../startup-error';

/** Runs `work` while no other process on this database is starting. */
export async function withStartupLock<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('anteroom:start'))");
    return await work(client);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new StartupError(
      `Can't set up the database at DATABASE_URL (${error.message}).`,
      { cause: error },
    );
  } finally {
    // Closing the connection frees the lock, and rolls back a failed migration.
    client.release(true);
  }
}

/** The database's tables are not the ones that this release knows. */
export class SchemaMismatch extends StartupError {}

async function readMigrations(client: pg.PoolClient, folder: string) {
  const migrations = new Postgrator({
    driver: 'pg',
    migrationPattern: `${folder.replaceAll('\\', '/')}/*.sql`,
    newline: 'LF',
    execQuery: query => client.query(query),
  });
  const stored = await migrations.getDatabaseVersion();
  const latest = await migrations.getMaxVersion();
  if (stored > latest) {
    throw new SchemaMismatch(
      'The database was written by a newer release of Anteroom.',
    );
  }
  return { migrations, isCurrent: stored === latest };
}

// Postgrator's error has no code.
const CHANGED_MIGRATION = /^MD5 checksum failed for migration \[(\d+)\]/;

/** Applies every migration that is due, all or none. */
export async function migrate(client: pg.PoolClient, folder: string) {
  await client.query('begin');
  const { migrations } = await readMigrations(client, folder);
  await migrations.migrate().catch((error: Error) => {
    const [, version] = CHANGED_MIGRATION.exec(error.message) ?? [];
    if (!version) throw error;
    throw new SchemaMismatch(
      `Migration ${version.padStart(3, '0')} differs from the one that was applied to the database.`,
    );
  });
  await client.query('commit');
}

/** For a command, which must neither migrate under running servers nor miss a table that it doesn't know. */
export async function requireMigrated(client: pg.PoolClient, folder: string) {
  const { isCurrent } = await readMigrations(client, folder);
  if (!isCurrent) {
    throw new SchemaMismatch(
      'This release has not run on the database yet. Check DATABASE_URL, or start the server first.',
    );
  }
}
