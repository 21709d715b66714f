import { MIGRATIONS } from '../server/src/migrations-folder';
import {
  SchemaMismatch,
  migrate,
  withStartupLock,
} from '../server/src/platform/database';
import { createLogger } from '../server/src/platform/logger';
import { exitOnStartupError } from '../server/src/platform/startup-error';
import { SAMPLE_DATABASE, connectDevDatabase } from './connect';

const START_AFRESH = process.env.DATABASE_URL
  ? 'To start the sample afresh, name an empty database in DATABASE_URL.'
  : `To start the sample afresh, run: dropdb ${SAMPLE_DATABASE}`;

// Run before the watcher, which would go on waiting for a file to change after a failed start.
async function check() {
  const { pool, close } = await connectDevDatabase(createLogger('silent'));
  await withStartupLock(pool, client => migrate(client, MIGRATIONS));
  await close();
}

check().catch((error: unknown) =>
  exitOnStartupError(
    error instanceof SchemaMismatch
      ? new SchemaMismatch(`${error.message} ${START_AFRESH}`)
      : error,
  ),
);
