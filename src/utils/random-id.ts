// Browsers have this built in; on phones the entry installs it.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** 128 random bits in hex, for correlation ids and idempotency keys. */
export function randomId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}
