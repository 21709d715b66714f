import { randomInt } from 'node:crypto';
import type { Cipher } from '../../platform/crypto';
import type { Context } from '../context';

// Letters and digits only, so that no mail program cuts a link short at a dash.
const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 32;

// Under the server's key, as the pass page knows no organisation until it has found the token.
export const hashToken = (ctx: Context, token: string) =>
  ctx.keys.server.hash('invite', token);

/** A new token as it is stored: hashed for look-up, and encrypted to be sent again. */
export function issueToken(ctx: Context, cipher: Cipher, inviteId: string) {
  const token = Array.from(
    { length: TOKEN_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
  return {
    token_hash: hashToken(ctx, token),
    token_encrypted: cipher.seal(inviteId, token),
  };
}

export const passPath = (token: string) => `/pass/${token}`;

export const passUrl = (ctx: Context, token: string) =>
  new URL(passPath(token), ctx.publicUrl).href;
