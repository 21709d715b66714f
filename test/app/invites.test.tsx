import { act, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import type { QrViewfinderProps } from '../../src/device';
import { aUser, anInvitation } from '../fake-api';
import { press, typeInto } from './support/gestures';
import { createMemoryDevice } from './support/memory-device';
import { openApp } from './support/open-app';
import { start } from './support/start';

const host = aUser({ full_name: 'Lena Fischer' });
const receptionist = aUser({ role: 'receptionist' });

function ScriptedViewfinder({ label }: QrViewfinderProps) {
  return <View accessible aria-label={label} />;
}

/** One frame of the camera, with this code in it. */
function see(code: string) {
  const { props } = screen.UNSAFE_getByType(ScriptedViewfinder);
  return act(async () => (props as QrViewfinderProps).onCode(code));
}

test('a code seen thirty times is sent once, and another is read while it stays in view', async () => {
  const { api, services } = await start(
    receptionist,
    createMemoryDevice({ barcodeCamera: { Viewfinder: ScriptedViewfinder } }),
  );
  api.refuse('checkInByCode', 'wrong_location', {
    values: { location: 'Depot' },
  });
  await openApp(services, 'scan');
  await screen.findByLabelText(/^Camera/);

  await see('vms:wrong');
  await screen.findByText('This invitation is for Depot');
  api.on('checkInByCode', () => ({
    ...anInvitation(host),
    status: 'checked_in' as const,
  }));
  await see('vms:right');
  await screen.findByText('Here to see Lena Fischer');
  for (let frame = 0; frame < 30; frame += 1) await see('vms:right');

  expect(screen.getByText('Checked in')).toBeTruthy();
  expect(api.callsTo('checkInByCode')).toHaveLength(2);
});

test('a denied camera is explained, with a way to the settings', async () => {
  const { device, services } = await start(receptionist);
  device.permissionStatuses.camera = 'blocked';
  const openSettings = jest.spyOn(device.permissions, 'openSettings');
  await openApp(services, 'scan');

  await screen.findByText('The camera is not allowed');
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledWith('camera'));
});

test('a failed send says so, and the pass can go through the share sheet instead', async () => {
  const { api, device, services } = await start(host);
  const visit = anInvitation(host);
  const url = `${api.url}/pass/abc`;
  api.visits.push(visit);
  api.mailServer.isUp = false;
  api.on('getPass', () => ({ url }));
  const share = jest.spyOn(device.share, 'text');
  await openApp(services, `invites/${visit.id}`);

  await screen.findByText(/^Queued/);
  await press('Resend');
  await screen.findByText(/^Failed: the mail server could not be reached/);
  await press('Share pass');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith(expect.objectContaining({ url })),
  );
});

test('a name and an address are enough, and a failed save is sent again under the same key', async () => {
  const { api, services } = await start(host);
  api.refuse('createInvite', 'unavailable');
  const call = jest.spyOn(services.api, 'call');
  const keys = () =>
    call.mock.calls.flatMap(([name, , options]) =>
      name === 'createInvite' ? options?.idempotencyKey : [],
    );
  await openApp(services, 'pre-register');

  await typeInto('Full name', 'Mei Tanaka');
  await typeInto('E-mail', 'mei@kestrel.example');
  await press('Send invitation');
  await screen.findByText(/server is unavailable/);
  await press('Send invitation');

  await waitFor(() => expect(keys()).toEqual([expect.any(String), keys()[0]]));
  await screen.findByText(/server is unavailable/);
});
