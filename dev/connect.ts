import { connectDatabase } from '../server/src/platform/database';
import type { Logger } from '../server/src/platform/logger';
import { ensureDatabase } from './databases';

export const SAMPLE_DATABASE = 'anteroom_dev';

export const connectDevDatabase = async (log: Logger) =>
  connectDatabase(
    process.env.DATABASE_URL || (await ensureDatabase(SAMPLE_DATABASE)),
    log,
  );
