import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { version } from '../../../package.json';
import type { Device } from '../device';
import { attention } from './attention';
import { cardCamera, deleteCardPhotos } from './card-camera';
import { DateTimePicker } from './DateTimePicker';
import { createEncryptedStore } from './encrypted-store';
import { filePicker } from './file-picker';
import { locale } from './locale';
import { network } from './network';
import { createBackgroundService, notifications } from './notifee';
import { permissions } from './permissions';
import { print } from './print';
import { QrViewfinder } from './QrViewfinder';
import { random } from './random';
import { secrets } from './secrets';
import { share } from './share';
import { removeSharedFiles } from './shared-files';
import { textRecognition } from './text-recognition';
import { WindowOverlay } from './WindowOverlay';

export function createPhoneDevice(): Device {
  // An app that was killed in mid-task leaves these behind.
  void deleteCardPhotos();
  void removeSharedFiles();

  return {
    secrets,
    cache: createEncryptedStore('cache', secrets),
    preferences: createEncryptedStore('preferences', secrets),
    network,
    locale,
    permissions,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    random,
    share,
    print,
    cardCamera,
    textRecognition,
    notifications,
    attention,
    backgroundService: createBackgroundService(),
    barcodeCamera: { Viewfinder: QrViewfinder },
    filePicker,
    pickers: { DateTimePicker },
    WindowOverlay: Platform.select({ ios: WindowOverlay }),
    traits: { canChangeServer: true, isShared: false, appVersion: version },
  };
}
