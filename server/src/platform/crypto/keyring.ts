import { randomBytes, subtle, type webcrypto } from 'node:crypto';
import type { Db } from '../database';
import { StartupError } from '../startup-error';
import { Cipher, deriveKey } from './cipher';

/** The keys that come from SECRET_KEY, and each organisation's own. */
export class Keyring {
  /** For what belongs to no organisation and may be lost when the secret changes: codes and tokens. */
  readonly server: Cipher;
  /** In any other form, `jose` would import it anew for each request. */
  readonly accessTokenKey: Promise<webcrypto.CryptoKey>;
  readonly #organisations = new Map<string, Cipher>();

  constructor(secret: Buffer) {
    this.server = new Cipher(secret);
    this.accessTokenKey = subtle.importKey(
      'raw',
      deriveKey(secret, 'access token').export(),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  }

  get keyCheck() {
    return this.server.hash('key check', '');
  }

  /** Records this secret in a new database, and refuses one that was written with another. */
  async claim(db: Db) {
    await db
      .insertInto('installation')
      .values({ key_check: this.keyCheck })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const stored = await db
      .selectFrom('installation')
      .select('key_check')
      .executeTakeFirstOrThrow();
    if (!stored.key_check.equals(this.keyCheck)) {
      throw new StartupError(
        'SECRET_KEY is not the one that this database was written with.',
      );
    }
  }

  newDataKey(orgId: string) {
    return this.server.seal(orgId, randomBytes(32).toString('base64'));
  }

  /** What this secret sealed, sealed by another. */
  rewrap(boundTo: string, sealed: Buffer, next: Keyring) {
    return next.server.seal(boundTo, this.server.open(boundTo, sealed));
  }

  async of(db: Db, orgId: string): Promise<Cipher> {
    let cipher = this.#organisations.get(orgId);
    if (!cipher) {
      const { data_key } = await db
        .selectFrom('organisations')
        .select('data_key')
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow();
      const key = this.server.open<string>(orgId, data_key);
      cipher = new Cipher(Buffer.from(key, 'base64'));
      this.#organisations.set(orgId, cipher);
    }
    return cipher;
  }
}
