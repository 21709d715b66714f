// The native side of each library: its own mock where it ships one. MMKV mocks itself.
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

jest.mock('react-native-config', () => ({
  SERVER_URL: 'https://visitors.example',
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  mkdir: jest.fn(),
  readDir: async () => [],
  writeFile: jest.fn(),
  unlink: jest.fn(async () => {}),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

interface Options {
  service: string;
}

jest.mock('react-native-keychain', () => {
  const entries = new Map<string, { password: string }>();

  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(
      async ({ service }: Options) => entries.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(
      async (_name: string, password: string, { service }: Options) =>
        entries.set(service, { password }),
    ),
    resetGenericPassword: async ({ service }: Options) =>
      entries.delete(service),
  };
});

jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('react-native-image-crop-picker', () => ({ clean: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('../../../src/device/phone/photo-barcodes', () => ({}));
