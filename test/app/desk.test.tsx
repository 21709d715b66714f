import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { aUser, aVisit } from '../fake-api';
import { openApp } from './support/open-app';
import { start } from './support/start';

const host = aUser({ full_name: 'Lena Fischer', phone: '+442079460123' });

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function startDesk() {
  const desk = await start(
    aUser({ full_name: 'Rosa Ortiz', role: 'receptionist' }),
  );
  const { api } = desk;
  api.on('getForm', () => ({ items: [] }));
  api.on('findHosts', () => ({
    items: [{ ...host, cover: null }],
    next_cursor: null,
  }));
  api.on('listVisits', ({ query }) => ({
    items: api.visits.filter(visit => query.status?.includes(visit.status)),
    next_cursor: null,
  }));
  return desk;
}

test('a walk-in that fails keeps its text, and its key through an edit', async () => {
  const { api, services } = await startDesk();
  api.refuse('registerWalkIn', 'unavailable');
  const call = jest.spyOn(services.api, 'call');
  const keys = () =>
    call.mock.calls.flatMap(([name, , options]) =>
      name === 'registerWalkIn' ? options?.idempotencyKey : [],
    );
  async function send(times: number) {
    await press('Alert host');
    await waitFor(() => expect(keys()).toHaveLength(times));
    await screen.findByText(/server is unavailable/);
  }
  await openApp(services, 'desk/walk-in');

  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Sukarno');
  fireEvent.changeText(screen.getByLabelText('Host'), 'len');
  await press(/Lena Fischer/);
  await send(1);
  await send(2);
  fireEvent.changeText(screen.getByDisplayValue('Sukarno'), 'Soekarno');
  await send(3);

  expect([...new Set(keys())]).toEqual([expect.any(String)]);
});

test('Call host dials the number and shows it', async () => {
  const { api, services } = await startDesk();
  const visit = aVisit(host, { unreachable: true });
  api.visits.push(visit);
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openApp(services, `desk/waiting/${visit.id}`);

  await screen.findByText(/No alert got through/);
  await press('Call host');

  await screen.findByText('+442079460123');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460123');
});

test('a held walk-in offers no way to reach its host', async () => {
  const { api, services } = await startDesk();
  api.visits.push(aVisit(host, { held: true }));
  await openApp(services);

  await press(/Needs security review/);

  await screen.findByRole('button', { name: 'Cancel visit' });
  expect(
    screen.queryByRole('button', { name: /host|administrators/ }),
  ).toBeNull();
});
