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

/** Applies every migration that is due, all or none. */
export async function migrate(client: pg.PoolClient, folder: string) {
  const migrations = new Postgrator({
    driver: 'pg',
    migrationPattern: `${folder.replaceAll('\\', '/')}/*.sql`,
    newline: 'LF',
    execQuery: query => client.query(query),
  });
  await client.query('begin');
  const stored = await migrations.getDatabaseVersion();
  if (stored > (await migrations.getMaxVersion())) {
    throw new StartupError(
      'The database at DATABASE_URL was written by a newer release of Anteroom.',
    );
  }
  await migrations.migrate();
  await client.query('commit');
}
