import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';

// Outside the checkout, because every checkout on this machine shares the one sample database.
const KEY_FILE = join(homedir(), '.anteroom', 'dev-secret-key');

/** The key of the sample data, made on the first run. */
export function devSecretKey() {
  if (!existsSync(KEY_FILE)) {
    mkdirSync(dirname(KEY_FILE), { recursive: true });
    writeFileSync(KEY_FILE, randomBytes(32).toString('base64'), {
      mode: 0o600,
    });
  }
  return Buffer.from(readFileSync(KEY_FILE, 'utf8'), 'base64');
}
