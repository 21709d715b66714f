import { check } from '@anteroom/contract';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../../src/components/crash';
import { serverAddressSchema } from '../../src/services/server-address';
import { aUser, headOffice, startFakeApi } from '../fake-api';
import { press, typeInto } from './support/gestures';
import { openApp } from './support/open-app';
import { afterTest, launch, start } from './support/start';

const lena = aUser();

async function signIn() {
  await typeInto('E-mail', ' Lena@Example.com');
  await typeInto('Password', 'correct horse battery');
  await press('Sign in');
}

describe('Sign in, on a phone', () => {
  test('says when the password is wrong, keeps what was typed, and then stays signed in', async () => {
    const { api, device, services } = await start();
    jest.spyOn(device.splash, 'hide');
    api.refuse('signIn', 'invalid_credentials');
    await openApp(services);
    await signIn();
    await screen.findByText(/don't match/);
    expect(device.splash.hide).toHaveBeenCalled();
    expect(screen.queryByText('Keep me signed in')).toBeNull();

    api.on('signIn', () => api.tokensFor(lena));
    await press('Sign in');
    await screen.findByText(/Waiting on me/);
    expect(api.callsTo('signIn')[1]?.input.body).toMatchObject({
      email: lena.email,
      keep_signed_in: true,
    });
  });

  test('takes another server, but only one that answers', async () => {
    const { api, services } = await start();
    const [silent, office] = await Promise.all([
      startFakeApi(),
      startFakeApi(),
    ]);
    afterTest(silent.stop);
    afterTest(office.stop);
    silent.refuse('getSignInOptions', 'not_found');
    office.on('getSignInOptions', () => ({ sign_up_open: true }));
    await openApp(services);

    await press(/^Server:/);
    await typeInto('Server address', silent.url);
    await press('Connect');
    await screen.findByText(/No Anteroom server answered/);
    expect(services.server.get()).toBe(api.url);
    expect(screen.queryByText('Create account')).toBeNull();

    await typeInto(
      'Server address',
      `${office.url}/app/accept-invitation?code=ACDEFG`,
    );
    await press('Connect');
    await screen.findByText('Create account');
    expect(services.server.get()).toBe(office.url);
  });

  test.each([
    [' Visitors.Example.com ', { value: 'https://visitors.example.com' }],
    ['https://example.com:8443/app/', { value: 'https://example.com:8443' }],
    [
      'http://localhost.example.com',
      { problems: { body: 'insecure_address' } },
    ],
    ['lena@example.com', { problems: { body: 'invalid_address' } }],
  ])('reads the address %s', (typed, result) => {
    expect(check(serverAddressSchema, typed)).toEqual(result);
  });
});

test("Create Organisation starts on the device's timezone, and finds another by country", async () => {
  const founder = aUser({ org_id: null, role: 'admin' });
  const { api, services } = await start(founder);
  api.refuse('createOrganisation', 'sign_up_closed');
  await openApp(services);

  await typeInto('Organisation name', 'Test Org');
  await typeInto('First location', 'HQ');
  await press(/Timezone: Berlin/);
  await typeInto('Search', 'bangladesh');
  await press(/Dhaka/, 'radio');
  await screen.findByText('Dhaka (UTC+06:00)');
  await press('Create organisation');

  await screen.findByText(/takes no new organisations/);
  expect(api.callsTo('createOrganisation')[0]?.input.body).toEqual({
    name: 'Test Org',
    location: { name: 'HQ', timezone: 'Asia/Dhaka' },
  });
});

describe('Settings', () => {
  test("blocked notifications lead to the system's settings", async () => {
    const { device, services } = await start(lena);
    device.permissionStatuses.notifications = 'blocked';
    jest.spyOn(device.permissions, 'openSettings');
    await openApp(services, 'settings');
    await press(/Blocked/);
    await press('Open settings');
    await waitFor(() =>
      expect(device.permissions.openSettings).toHaveBeenCalledWith(
        'notifications',
      ),
    );
  });

  test('the language goes to the server and outlives a sign-out, which nothing of the user does', async () => {
    const { api, device, services } = await start(lena);
    api.on('updateMe', ({ body }) => ({ ...lena, ...body }));
    const app = await openApp(services, 'settings');
    await waitFor(() =>
      expect(device.cache.contents()).toContain(headOffice.name),
    );
    await press(/^Language/);
    await press('Español', 'radio');
    await waitFor(() =>
      expect(api.callsTo('updateMe')[0]?.input.body).toEqual({
        language: 'es',
      }),
    );

    await press('Cerrar sesión');
    await screen.findByText(/¿Cerrar sesión/);
    await press('Cerrar sesión');
    await screen.findByText('Iniciar sesión');
    app.unmount();
    await openApp(launch(device, api));
    await screen.findByText('Iniciar sesión');
    expect(device.cache.contents() + device.secrets.contents()).not.toMatch(
      /Lena|Head Office|Token/,
    );
  });
});

test('a screen that crashes gives way to a page from which to try again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  afterTest(() => logged.mockRestore());
  const Fragile = jest.fn((): React.JSX.Element => {
    throw new Error('Broken');
  });
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  Fragile.mockReturnValue(<Text>Mended</Text>);
  await press('Try again');
  expect(await screen.findByText('Mended')).toBeOnTheScreen();
});
