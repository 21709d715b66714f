import { screen, waitFor } from '@testing-library/react-native';
import { aUser } from '../fake-api';
import { press, typeInto } from './support/gestures';
import { createMemoryDevice } from './support/memory-device';
import { openApp } from './support/open-app';
import { start } from './support/start';

const lena = aUser();

test('a shared device is kept signed in only when that is ticked', async () => {
  const traits = { canChangeServer: false, isShared: true, appVersion: '1' };
  const { api, services } = await start(
    undefined,
    createMemoryDevice({ traits }),
  );
  api.refuse('signIn', 'invalid_credentials');
  await openApp(services);
  await typeInto('E-mail', lena.email);
  await typeInto('Password', 'correct horse battery');
  await press('Sign in');
  await screen.findByText(/don't match/);
  await press('Keep me signed in', 'checkbox');
  api.on('signIn', () => api.tokensFor(lena));
  await press('Sign in');

  await screen.findByText(/Waiting on me/);
  expect(api.callsTo('signIn').map(({ input }) => input.body)).toMatchObject([
    { keep_signed_in: false },
    { keep_signed_in: true },
  ]);
});

test('a new code is offered after half a minute, and empties the boxes', async () => {
  const { api, services } = await start();
  api.on('forgotPassword', () => undefined);
  const halfAMinuteAgo = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() - 30_000);
  await openApp(services, `reset-password?email=${lena.email}`);
  await typeInto('Code', 'ACD');
  halfAMinuteAgo.mockRestore();
  await press('Send a new code');

  await screen.findByText(/A new code is on its way/);
  expect(api.callsTo('forgotPassword').map(({ input }) => input.body)).toEqual([
    { email: lena.email },
  ]);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  expect(
    screen.getByRole('button', { name: /^Send a new code in/ }),
  ).toBeDisabled();
});

test('changing the password names a wrong one, and keeps the new one for the next try', async () => {
  const { api, services } = await start(lena);
  api.refuse('changePassword', 'wrong_password');
  await openApp(services, 'settings');
  await press('Change password');
  await typeInto('Current password', 'a bad guess');
  await typeInto('New password', 'three new words');
  await press('Save');
  await screen.findByText(/That isn't your password/);

  // A reply that comes before the form is drawn again must not ask whether to discard it.
  const { call: callServer } = services.api;
  const call = jest
    .spyOn(services.api, 'call')
    .mockImplementation(async (name, ...rest) =>
      name === 'changePassword' ? undefined : callServer(name, ...rest),
    );
  await typeInto('Current password', 'correct horse battery');
  await press('Save');

  await screen.findByText('Password changed');
  await waitFor(() =>
    expect(screen.queryByLabelText('New password')).toBeNull(),
  );
  expect(call.mock.calls.map(each => each.slice(0, 2))).toContainEqual([
    'changePassword',
    {
      body: {
        password: 'correct horse battery',
        new_password: 'three new words',
      },
    },
  ]);
});
