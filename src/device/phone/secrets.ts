import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { randomId } from './random';
import type { Secrets } from '../secrets';

// The iOS keychain outlives the app. Entries are named after this installation,
// so that a reinstall starts signed out and sends no old token to a new server.
const installation = createMMKV({ id: 'installation' });
const installationId = installation.getString('id') ?? randomId();
installation.set('id', installationId);

const entry = (name: string) => ({
  service: `app.anteroom.${installationId}.${name}`,
});

export const secrets: Secrets = {
  async get(name) {
    const found = await getGenericPassword(entry(name));
    return found ? found.password : null;
  },
  async set(name, value) {
    await setGenericPassword(name, value, {
      ...entry(name),
      // Accept must work from a locked screen, and no backup may carry a token.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(name) {
    await resetGenericPassword(entry(name));
  },
  // A phone runs one copy of the app.
  onChangeElsewhere: () => () => undefined,
};
