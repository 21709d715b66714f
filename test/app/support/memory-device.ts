import { randomUUID } from 'node:crypto';
import type {
  Device,
  PermissionName,
  PermissionStatus,
  Secrets,
  Store,
} from '../../../src/device';
import { createSignal, createWatched } from '../../../src/utils/signal';
import { recordedNotifications, scriptedAttention } from './alert-abilities';

function memoryStore() {
  const items = new Map<string, string>();
  const store: Store = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    clear: async () => items.clear(),
  };
  return { ...store, contents: () => [...items.values()].join('\n') };
}

function memorySecrets() {
  const { getItem, setItem, removeItem, contents } = memoryStore();
  const changedElsewhere = createSignal<string>();
  const locked = createWatched(false);
  const secrets: Secrets = {
    get: name =>
      locked.get() ? Promise.reject(new Error('Locked')) : getItem(name),
    set: setItem,
    remove: removeItem,
    onChangeElsewhere: changedElsewhere.subscribe,
  };
  return {
    ...secrets,
    contents,
    locked,
    announceChange: changedElsewhere.emit,
  };
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;

/** A device that keeps everything in memory, with handles by which a test works it. */
export function createMemoryDevice(overrides: Partial<Device> = {}) {
  const reachable = createWatched(true);
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    notifications: 'granted',
  };
  const handled = {
    secrets: memorySecrets(),
    cache: memoryStore(),
    preferences: memoryStore(),
    notifications: recordedNotifications(),
    attention: scriptedAttention(),
  };

  const device: Device = {
    ...handled,
    network: {
      watch(_serverUrl, listener) {
        listener(reachable.get());
        return reachable.subscribe(listener);
      },
      recheck: () => {},
    },
    locale: { languages: () => ['en-GB'], timezone: () => 'Europe/Berlin' },
    permissions: {
      status: async name => statuses[name],
      request: async name =>
        (statuses[name] =
          statuses[name] === 'askable' ? 'granted' : statuses[name]),
      openSettings: async () => {},
    },
    splash: { hide: async () => {} },
    random: { uuid: randomUUID },
    share: {
      text: async () => 'shared',
      file: async () => 'shared',
      download: async () => 'shared',
    },
    print: {
      label: async () => {},
      document: async () => {},
    },
    cardCamera: { pick: async () => undefined },
    textRecognition: { recognise: async () => ({ lines: [], barcodes: [] }) },
    barcodeCamera: { Viewfinder: () => null },
    filePicker: { pickSpreadsheet: async () => null },
    pickers: { DateTimePicker: () => null },
    traits: { canChangeServer: true, isShared: false, appVersion: '1.2.3' },
    ...overrides,
  };

  return { ...device, ...handled, reachable, permissionStatuses: statuses };
}
