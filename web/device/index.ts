import { version } from '../../package.json';
import type { Device } from '../../src/device';
import { createAttention } from './attention';
import { barcodeCamera } from './barcode-camera';
import { cardCamera } from './card-camera';
import { DateTimePicker } from './DateTimePicker';
import { createEncryptedStore, loadStorageKey } from './encrypted-store';
import { filePicker } from './file-picker';
import { locale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { page } from './page';
import { permissions } from './permissions';
import { print } from './print';
import { createSecrets } from './secrets';
import { share } from './share';
import { splash } from './splash';
import { textRecognition } from './text-recognition';
import { createUpdates } from './updates';

export function createBrowserDevice(): Device {
  const storageKey = loadStorageKey();
  const store = (name: string) =>
    createEncryptedStore(`anteroom-${name}`, storageKey);

  return {
    secrets: createSecrets(store('secrets')),
    cache: store('cache'),
    preferences: store('preferences'),
    network,
    locale,
    permissions,
    splash,
    random: { uuid: () => crypto.randomUUID() },
    share,
    print,
    cardCamera,
    textRecognition,
    notifications,
    attention: createAttention(),
    barcodeCamera,
    filePicker,
    pickers: { DateTimePicker },
    updates: createUpdates(),
    page,
    traits: { canChangeServer: false, isShared: true, appVersion: version },
  };
}
