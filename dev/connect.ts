import { connectDatabase } from '../server/src/platform/database';
import type { Logger } from '../server/src/platform/logger';
import { ensureDatabase } from './databases';

export const connectDevDatabase = async (log: Logger) =>
  connectDatabase(
    process.env.DATABASE_URL || (await ensureDatabase('anteroom_dev')),
    log,
  );
