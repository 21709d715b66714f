import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../permissions';

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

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

// Android tells of a block only in answer to a request, and its next check says "denied" again.
const blocked = new Set<PermissionName>();

export const permissions: Permissions = {
  async status(name) {
    const status = STATUS_OF[await byName[name].status()];
    if (status !== 'askable') blocked.delete(name);
    return blocked.has(name) ? 'blocked' : status;
  },
  async request(name) {
    const status = STATUS_OF[await byName[name].request()];
    if (status === 'blocked') blocked.add(name);
    return status;
  },
  openSettings: name => openSettings(byName[name].settingsPage),
};
