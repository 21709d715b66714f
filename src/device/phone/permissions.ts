import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { Permissions } from '../permissions';

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

// Android tells that a permission is blocked only in answer to a request.
const STATUS_OF = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'unavailable',
} as const;

const byName = {
  camera: {
    status: () => check(CAMERA),
    request: () => request(CAMERA),
    settingsPage: 'application',
  },
  notifications: {
    status: async () => (await checkNotifications()).status,
    request: async () =>
      (await requestNotifications(['alert', 'sound'])).status,
    settingsPage: 'notifications',
  },
} as const;

export const permissions: Permissions = {
  status: async name => STATUS_OF[await byName[name].status()],
  request: async name => STATUS_OF[await byName[name].request()],
  openSettings: name => openSettings(byName[name].settingsPage),
};
