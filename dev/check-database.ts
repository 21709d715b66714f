import { createLogger } from '../server/src/platform/logger';
import { exitOnStartupError } from '../server/src/platform/startup-error';
import { connectDevDatabase } from './connect';

// Run before the watcher, which would go on waiting for a file to change after a failed start.
connectDevDatabase(createLogger('silent')).then(
  database => database.close(),
  exitOnStartupError,
);
