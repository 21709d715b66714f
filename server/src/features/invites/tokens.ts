import { createHash, randomInt } from 'node:crypto';
import type { Cipher } from '../../platform/crypto';
import type { Context } from '../context';

// Letters and digits only, so that no mail program cuts a link short at a dash.
const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 32;

// 190 random bits need no key, so codes outlive a change of SECRET_KEY.
export const hashToken = (token: string) =>
  createHash('sha256').update(token).digest();

/** A new token as it is stored: hashed for look-up, and encrypted to be sent again. */
export function issueToken(cipher: Cipher, inviteId: string) {
  const token = Array.from(
    { length: TOKEN_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
  return {
    token_hash: hashToken(token),
    token_encrypted: cipher.seal(inviteId, token),
  };
}

export const passPath = (token: string) => `/pass/${token}`;

export const passUrl = (ctx: Context, token: string) =>
  new URL(passPath(token), ctx.publicUrl).href;
