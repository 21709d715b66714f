import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import { randomId } from './random';
import type { Secrets } from '../secrets';
import type { Store } from '../store';

async function openEncrypted(id: string, secrets: Secrets): Promise<MMKV> {
  const keyName = `${id}-key`;
  let encryptionKey = await secrets.get(keyName);
  if (!encryptionKey) {
    // A file restored from a backup comes without its key, and can't be read.
    deleteMMKV(id);
    encryptionKey = randomId();
    await secrets.set(keyName, encryptionKey);
  }
  return createMMKV({ id, encryptionKey, encryptionType: 'AES-256' });
}

export function createEncryptedStore(id: string, secrets: Secrets): Store {
  let opening: Promise<MMKV> | undefined;

  function open() {
    opening ??= openEncrypted(id, secrets).catch(error => {
      // The keychain may be readable by the next call.
      opening = undefined;
      throw error;
    });
    return opening;
  }

  return {
    getItem: async key => (await open()).getString(key) ?? null,
    setItem: async (key, value) => (await open()).set(key, value),
    removeItem: async key => void (await open()).remove(key),
    clear: async () => (await open()).clearAll(),
  };
}
