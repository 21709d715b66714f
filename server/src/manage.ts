import * as v from 'valibot';
import { changeSecret } from './commands/change-secret';
import { recoverAdmin } from './commands/recover-admin';
import { MIGRATIONS } from './migrations-folder';
import { systemClock } from './platform/clock';
import { Keyring } from './platform/crypto';
import {
  connectDatabase,
  requireMigrated,
  withStartupLock,
  type Db,
} from './platform/database';
import { createLogger } from './platform/logger';
import { databaseSettings, readSettings } from './platform/settings';
import { StartupError, exitOnStartupError } from './platform/startup-error';

const USAGE = `Usage, with DATABASE_URL and SECRET_KEY set:
  manage.js change-secret          Move the database to the secret in NEW_SECRET_KEY
  manage.js recover-admin EMAIL    Make that person an administrator, with a new password`;

type Command = (db: Db, keys: Keyring) => Promise<string>;

function commandOf([name, email]: string[]): Command {
  if (name === 'recover-admin' && email) {
    return db => recoverAdmin(db, systemClock, email);
  }
  if (name === 'change-secret') {
    const schema = v.object({ NEW_SECRET_KEY: databaseSettings.SECRET_KEY });
    const { NEW_SECRET_KEY } = readSettings(schema, process.env);
    return (db, keys) => changeSecret(db, keys, new Keyring(NEW_SECRET_KEY));
  }
  throw new StartupError(USAGE);
}

async function manage() {
  const command = commandOf(process.argv.slice(2));
  const settings = readSettings(v.object(databaseSettings), process.env);
  const { db, pool, close } = await connectDatabase(
    settings.DATABASE_URL,
    createLogger('silent'),
  );
  await withStartupLock(pool, client => requireMigrated(client, MIGRATIONS));
  const keys = new Keyring(settings.SECRET_KEY);
  await keys.claim(db);
  console.log(await command(db, keys));
  await close();
}

manage().catch(exitOnStartupError);
