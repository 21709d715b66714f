import { clear, createStore, del, get, set, update } from 'idb-keyval';
import type { Store } from '../../src/device';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

/** The key never leaves WebCrypto: scripts can use it, and can't read it. */
export async function loadStorageKey(): Promise<CryptoKey> {
  let key = await crypto.subtle.generateKey(
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
  // One transaction, so that two tabs opened at once settle on one key.
  await update<CryptoKey>(
    'storage',
    existing => (key = existing ?? key),
    createStore('anteroom-keys', 'values'),
  );
  return key;
}

export function createEncryptedStore(
  name: string,
  storageKey: Promise<CryptoKey>,
): Store {
  const values = createStore(name, 'values');

  // Encrypting takes a moment. Without turns, a write could land after the
  // clear that was asked for later.
  const inTurn = async <T>(work: () => Promise<T>): Promise<T> =>
    navigator.locks.request(name, work);

  return {
    getItem: key =>
      inTurn(async () => {
        const sealed = await get<Sealed>(key, values);
        if (!sealed) {
          return null;
        }
        const bytes = await crypto.subtle.decrypt(
          { name: 'AES-GCM', iv: sealed.iv },
          await storageKey,
          sealed.data,
        );
        return new TextDecoder().decode(bytes);
      }),
    setItem: (key, value) =>
      inTurn(async () => {
        const iv = crypto.getRandomValues(new Uint8Array(12));
        const data = await crypto.subtle.encrypt(
          { name: 'AES-GCM', iv },
          await storageKey,
          new TextEncoder().encode(value),
        );
        await set(key, { iv, data } satisfies Sealed, values);
      }),
    removeItem: key => inTurn(() => del(key, values)),
    clear: () => inTurn(() => clear(values)),
  };
}
