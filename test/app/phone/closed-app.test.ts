import './native-modules';
import notifee, { EventType } from '@notifee/react-native';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import { setGenericPassword } from 'react-native-keychain';
import { secrets } from '../../../src/device/phone/secrets';
import { createCredentialStore } from '../../../src/services/session/credential-store';

// The entry starts timers that last as long as the app.
jest.useFakeTimers();

beforeAll(() =>
  createCredentialStore(secrets).write({
    userId: 'lena',
    accessToken: 'access',
    refreshToken: 'refresh',
    receivedAt: Date.now(),
    endsAt: null,
  }),
);

test('tokens can be read on a locked phone after its first unlock, and stay out of backups', () => {
  expect(setGenericPassword).toHaveBeenCalledWith(
    'credentials',
    expect.stringContaining('"refreshToken":"refresh"'),
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
  );
});

test("the entry answers a notification's button with nothing rendered", async () => {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async config => {
    requests.push(config);
    return { config, status: 200, statusText: 'OK', headers: {}, data: {} };
  };
  require('../../../index');

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  const [handle] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  await handle({
    type: EventType.ACTION_PRESS,
    detail: {
      pressAction: { id: 'reject' },
      notification: {
        data: {
          id: 'amara',
          visitId: 'amara',
          kind: 'waiting',
          title: 'Amara',
        },
      },
    },
  });

  expect(requests.find(({ url }) => url?.includes('amara'))).toMatchObject({
    data: '{"decision":"reject"}',
    headers: { authorization: 'Bearer access' },
  });
  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('amara');
});
