import type { Role } from '@anteroom/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PermissionStatus } from '../../src/device';
import { aUser } from '../fake-api';
import { createMemoryDevice } from './support/memory-device';
import { openApp } from './support/open-app';
import { afterTest, start } from './support/start';

const NONE = () => ({ items: [], next_cursor: null });

async function openOnAndroid(
  role: Role,
  path: string,
  permission: PermissionStatus = 'granted',
) {
  const backgroundService = {
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    isBatteryLimited: async () => true,
    openBatterySettings: async () => {},
  };
  const phone = createMemoryDevice({ backgroundService });
  phone.permissionStatuses.notifications = permission;
  const { api, services } = await start(aUser({ role }), phone);
  api.on('listAlerts', NONE);
  api.on('listVisits', NONE);
  api.on('listInvites', NONE);
  afterTest(services.alerts.start());
  const app = await openApp(services, path);
  await waitFor(() => expect(services.live.connected.get()).toBe(true));
  return { app, services, backgroundService };
}

const findSwitch = (checked: boolean) =>
  screen.findByRole('switch', { name: 'Alerts with the app closed', checked });

test("a host's socket outlives the screens, until sign-out", async () => {
  const { app, services, backgroundService } = await openOnAndroid(
    'host',
    'settings/notifications',
  );
  await findSwitch(true);
  await screen.findByText(/^Battery saving can hold alerts back/);
  app.unmount();
  expect(backgroundService.start).toHaveBeenCalledTimes(1);
  expect(services.live.connected.get()).toBe(true);

  await services.session.signOut();
  await waitFor(() => expect(backgroundService.stop).toHaveBeenCalled());
});

test('a receptionist switches the service on, and off again', async () => {
  const { backgroundService } = await openOnAndroid(
    'receptionist',
    'settings/notifications',
  );
  const off = await findSwitch(false);
  expect(backgroundService.start).not.toHaveBeenCalled();
  fireEvent.press(off);
  await waitFor(() => expect(backgroundService.start).toHaveBeenCalled());
  fireEvent.press(await findSwitch(true));
  await waitFor(() => expect(backgroundService.stop).toHaveBeenCalled());
});

test('with notifications denied, My Visits says so and no service runs', async () => {
  const { backgroundService } = await openOnAndroid(
    'host',
    'my-visits',
    'blocked',
  );
  await screen.findByText(/^Notifications are off/);
  expect(backgroundService.start).not.toHaveBeenCalled();
});
