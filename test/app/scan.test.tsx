import type { FormField } from '@anteroom/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { PermissionStatus, Recognition } from '../../src/device';
import { aUser, headOffice } from '../fake-api';
import { createMemoryDevice } from './support/memory-device';
import { openApp } from './support/open-app';
import { start } from './support/start';

const CARD: Recognition = {
  lines: [
    'Amara Okafor',
    'Solicitor',
    'Brightwater Legal LLP',
    'amara@brightwater.example',
  ].map(text => ({ text })),
  barcodes: [],
};

const fields = (
  [
    ['Full name', 'full_name'],
    ['Company', 'company'],
  ] as const
).map(([label, ocr_key], position): FormField => ({
  id: randomUUID(),
  location_id: headOffice.id,
  label,
  type: 'text',
  required: false,
  options: [],
  ocr_key,
  text: null,
  position,
}));

const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

/** A phone on the walk-in form, with Scan pressed and an engine that waits to be answered. */
async function startScan(permission: PermissionStatus = 'granted') {
  const discard = jest.fn(async () => {});
  const pick = jest.fn(async () => ({ uri: 'file:///card.jpg', discard }));
  const answers: ((result: Promise<Recognition>) => void)[] = [];
  const device = createMemoryDevice({
    cardCamera: { pick },
    textRecognition: {
      recognise: () => new Promise(resolve => answers.push(resolve)),
    },
  });
  device.permissionStatuses.camera = permission;
  const { api, services } = await start(
    aUser({ role: 'receptionist' }),
    device,
  );
  api.on('getForm', () => ({ items: fields }));
  await openApp(services, 'desk/walk-in');
  await press('Scan ID/card');

  const finish = (result = async () => CARD) =>
    act(async () => answers.shift()?.(result()));
  return { device, pick, discard, finish };
}

test('explains the camera first, keeps what is typed meanwhile, and deletes the photo', async () => {
  const { pick, discard, finish } = await startScan('askable');
  await screen.findByText('Let Anteroom use the camera');
  expect(pick).not.toHaveBeenCalled();
  await press('Continue');
  await screen.findByRole('progressbar');
  fireEvent.changeText(screen.getByLabelText('Company'), 'Self-employed');

  await finish();

  expect(await screen.findByDisplayValue('Amara Okafor')).toBeTruthy();
  expect(screen.getByDisplayValue('Self-employed')).toBeTruthy();
  expect(discard).toHaveBeenCalledTimes(1);
});

test('deletes the photo when recognition fails', async () => {
  const { discard, finish } = await startScan();
  await screen.findByRole('progressbar');

  await finish(() => Promise.reject(new Error('Text recognition failed')));

  await screen.findByText("Couldn't read card; enter manually");
  expect(discard).toHaveBeenCalledTimes(1);
});

test('a cancelled reading fills nothing, and its photo is deleted', async () => {
  const { discard, finish } = await startScan();
  await press('Cancel');
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());

  await finish();

  expect(discard).toHaveBeenCalledTimes(1);
  expect(screen.queryByDisplayValue('Amara Okafor')).toBeNull();
});

test("a denied camera is explained, with a link to the phone's settings", async () => {
  const { device, pick } = await startScan('blocked');
  const openSettings = jest.spyOn(device.permissions, 'openSettings');
  await screen.findByText('Camera access is off');

  await press('Open settings');

  await waitFor(() => expect(openSettings).toHaveBeenCalledWith('camera'));
  expect(pick).not.toHaveBeenCalled();
});
