import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

const FORMAT = 1;
const IV_END = 13;
const TAG_END = 29;

export const deriveKey = (secret: Buffer, purpose: string) =>
  createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));

/**
 * AES-256-GCM and keyed hashes under one secret. A ciphertext is a format byte, the IV, the tag and the data,
 * and opens only for the row id that it was bound to.
 */
export class Cipher {
  readonly #sealKey: KeyObject;
  readonly #hashKey: KeyObject;

  constructor(secret: Buffer) {
    this.#sealKey = deriveKey(secret, 'seal');
    this.#hashKey = deriveKey(secret, 'hash');
  }

  seal(boundTo: string, value: unknown): Buffer {
    const iv = randomBytes(IV_END - 1);
    const cipher = createCipheriv('aes-256-gcm', this.#sealKey, iv);
    cipher.setAAD(Buffer.from(boundTo));
    const data = [cipher.update(JSON.stringify(value)), cipher.final()];
    return Buffer.concat([Buffer.of(FORMAT), iv, cipher.getAuthTag(), ...data]);
  }

  open<Value>(boundTo: string, sealed: Buffer): Value {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      this.#sealKey,
      sealed.subarray(1, IV_END),
      { authTagLength: TAG_END - IV_END },
    );
    decipher.setAAD(Buffer.from(boundTo));
    decipher.setAuthTag(sealed.subarray(IV_END, TAG_END));
    const text = decipher.update(sealed.subarray(TAG_END)).toString();
    decipher.final();
    return JSON.parse(text) as Value;
  }

  hash(purpose: string, text: string): Buffer {
    return createHmac('sha256', this.#hashKey)
      .update(`${purpose}:${text}`)
      .digest();
  }

  /** The text with a signature after a dot, for a token or a cursor. */
  sign(purpose: string, text: string): string {
    return `${text}.${this.hash(purpose, text).toString('base64url')}`;
  }

  /** The text that `sign` was given, or null if the signature is not ours. */
  verify(purpose: string, signed: string): string | null {
    const text = signed.slice(0, signed.lastIndexOf('.'));
    const given = Buffer.from(signed);
    const ours = Buffer.from(this.sign(purpose, text));
    return given.length === ours.length && timingSafeEqual(given, ours)
      ? text
      : null;
  }
}
