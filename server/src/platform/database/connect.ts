import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import { StartupError } from '../startup-error';
import type { Db } from './tables';

// A date has no timezone, and our bigints are counts and sequence numbers.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** How PostgreSQL names the one connection on which each running server listens. */
export const LISTENER_NAME = 'anteroom listener';

export interface Database {
  db: Db;
  pool: pg.Pool;
  /** A connection outside the pool. */
  newListener(): pg.Client;
  close(): Promise<void>;
}

export async function connectDatabase(
  url: string,
  log: Logger,
): Promise<Database> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
  // `pg` takes its default user from $USER, which a service may not have. A container's user may have no name either.
  if (!new pg.Client(config).user) pg.defaults.user = userInfo().username;
  const pool = new pg.Pool({
    ...config,
    max: 10,
    // A new connection's first queries take several times as long, and a desk is often quiet for minutes.
    idleTimeoutMillis: 600_000,
    // Frees the locks of a process that was cut off in the middle of a transaction.
    idle_in_transaction_session_timeout: 20_000,
    // The planner's defaults suit spinning disks and long reports: it would read a whole table for one week of it.
    options: '-c random_page_cost=1.1 -c jit=off',
  });
  const warn = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', () => {});
  // A client that is checked out has no other listener, and would end the process.
  pool.on('connect', client => client.on('error', warn));

  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Can't reach PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
      { cause: error },
    );
  }

  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    pool,
    newListener: () =>
      new pg.Client({ ...config, application_name: LISTENER_NAME }).on(
        'error',
        warn,
      ),
    close: () => pool.end(),
  };
}
