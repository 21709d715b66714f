import { randomUUID } from 'node:crypto';
import {
  HOUR,
  type Alert,
  type PushMessage,
  type VisitDetail,
} from '@anteroom/contract';
import { waitFor } from '@testing-library/react-native';
import { createLocalPushChannel } from '../../dev/push/local-push-channel';
import { setLanguage } from '../../src/i18n';
import { aUser, aVisit } from '../fake-api';
import { createMemoryDevice } from './support/memory-device';
import { afterTest, launch, start } from './support/start';

/** A host's phone in their pocket, with the app closed and a visitor at the desk. */
async function closedApp(changes: Partial<VisitDetail> = {}) {
  const host = aUser({ role: 'host' });
  const channel = createLocalPushChannel('phone');
  const phone = createMemoryDevice({ pushChannel: channel });
  const { api } = await start(host, phone);
  phone.attention.inUse.set(false);

  const visit = aVisit(host, changes);
  const alert: Alert = {
    id: randomUUID(),
    kind: 'waiting',
    subject_id: visit.id,
    round: 1,
    raised_at: visit.created_at,
    shown: false,
    visit,
    group: null,
  };
  const message: PushMessage = {
    type: 'raised',
    kind: alert.kind,
    alert_id: alert.id,
    round: 1,
    user_id: host.id,
    visit_id: visit.id,
    subject_id: visit.id,
    devices: ['phone'],
  };
  api.visits.push(visit);
  api.on('listAlerts', () => ({
    items: visit.status === 'pending' ? [alert] : [],
    next_cursor: null,
  }));
  api.on('confirmAlertShown', () => void (alert.shown = true));
  api.on('registerPushDevice', () => {});

  function wake() {
    const services = launch(phone, api);
    const kill = services.alerts.start();
    afterTest(kill);
    return { services, kill };
  }

  return {
    ...wake(),
    wake,
    api,
    channel,
    phone,
    drawer: phone.notifications,
    visit,
    alert,
    push: () => channel.deliver(message),
  };
}

test('socket, push and a restart ring once between them, and a reminder again', async () => {
  const { api, services, drawer, visit, alert, push, kill, wake } =
    await closedApp();
  afterTest(services.live.hold());
  await waitFor(() => expect(services.live.connected.get()).toBe(true));
  api.announce('visit.created', visit);
  await Promise.all([push(), push()]);
  kill();
  wake();
  await push();
  expect(drawer.history).toHaveLength(1);
  expect(JSON.stringify(drawer.history)).not.toContain(visit.purpose);
  expect(alert.shown).toBe(true);

  alert.round = 2;
  await push();
  expect(drawer.history).toHaveLength(2);
  expect(drawer.inDrawer()).toHaveLength(1);
});

test('with notifications off, the phone does not claim to have shown the alert', async () => {
  const { drawer, alert, push } = await closedApp();
  drawer.allowed.set(false);
  await push();
  expect(alert.shown).toBe(false);
});

test.each([
  ['accept', 'checked_in'],
  ['reject', 'rejected'],
] as const)(
  "the channel's %s, reported twice, posts one decision",
  async (action, status) => {
    const { api, channel, visit } = await closedApp();
    await Promise.all([
      channel.press(action, visit.id),
      channel.press(action, visit.id),
    ]);
    expect(api.callsTo('decideVisit')).toHaveLength(1);
    expect(visit.status).toBe(status);
  },
);

test('after a failed call the notification stays, says so, and works when pressed again', async () => {
  const { api, drawer, visit, push } = await closedApp();
  await push();
  api.refuse('decideVisit', 'unavailable');
  await drawer.press(visit.id, 'accept');
  await push();
  expect(drawer.inDrawer()).toMatchObject([
    { body: expect.stringMatching(/wasn't sent.*Try again/) },
  ]);

  api.on('decideVisit', () => visit);
  await drawer.press(visit.id, 'accept');
  expect(api.callsTo('decideVisit')).toHaveLength(2);
  expect(drawer.inDrawer()).toEqual([]);
});

test('a button works in a killed app whose access token has expired', async () => {
  const { api, drawer, visit, push, kill, wake } = await closedApp();
  await push();
  kill();
  api.expireAccessTokens();
  wake();
  await drawer.press(visit.id, 'accept');
  expect(api.callsTo('refreshTokens')).toHaveLength(1);
  expect(visit.status).toBe('checked_in');
});

test('a locked keychain asks for a retry and signs no one out', async () => {
  const { phone, drawer, visit, push, kill, wake } = await closedApp();
  await push();
  kill();
  phone.secrets.locked.set(true);
  wake();
  await drawer.press(visit.id, 'accept');
  expect(drawer.inDrawer()[0]?.body).toContain('Unlock this device');

  phone.secrets.locked.set(false);
  await drawer.press(visit.id, 'accept');
  expect(visit.status).toBe('checked_in');
});

test('a decision made elsewhere clears the notification', async () => {
  const { drawer, visit, push } = await closedApp();
  await push();
  visit.status = 'rejected';
  await push();
  expect(drawer.history).toHaveLength(1);
  expect(drawer.inDrawer()).toEqual([]);
});

test('a button pressed too late says "Already handled"', async () => {
  const { drawer, visit, push } = await closedApp();
  await push();
  visit.status = 'rejected';
  await drawer.press(visit.id, 'accept');
  await push();
  expect(drawer.inDrawer()).toMatchObject([
    { body: 'Already handled', actions: [] },
  ]);
});

test('the notification asks before accepting someone who came over an hour ago', async () => {
  const created_at = new Date(Date.now() - 1.5 * HOUR).toISOString();
  const { drawer, visit, push } = await closedApp({ created_at });
  await push();
  await drawer.press(visit.id, 'accept');
  expect(visit.status).toBe('pending');
  await drawer.press(visit.id, 'accept_anyway');
  expect(visit.status).toBe('checked_in');
});

test('a woken app speaks the language that its screens last did', async () => {
  const { drawer, push, kill, wake } = await closedApp();
  afterTest(() => setLanguage('en'));
  await setLanguage('es');
  kill();
  await setLanguage('en');
  wake();
  await push();
  expect(drawer.inDrawer()[0]?.actions[0]?.label).toBe('Aceptar');
});

test('signing out unregisters the channel and leaves no name in the drawer', async () => {
  const { services, channel, drawer, push } = await closedApp();
  await push();
  await services.refreshProfile();
  expect(channel.isRegistered()).toBe(true);

  await services.session.signOut();
  await waitFor(() => expect(drawer.inDrawer()).toEqual([]));
  expect(channel.isRegistered()).toBe(false);
});

test.each([
  [1, 'left', false],
  [12, 'all_left', true],
] as const)(
  "with %i of a group overdue, the notification's button answers, and outlives a failed call",
  async (overdue, action, whole_group) => {
    const { api, drawer, visit, alert, push } = await closedApp();
    const counts = { guests: 14, arrived: 12, overdue };
    const id = randomUUID();
    Object.assign(alert, {
      kind: 'group_overdue',
      subject_id: id,
      group: counts,
    });
    api.on('getGroup', () => ({
      id,
      ...counts,
      invited: 0,
      queued: 0,
      failed: 0,
      last_overdue: visit,
      visit,
    }));
    api.refuse('confirmLeft', 'unavailable');
    await push();
    await drawer.press(id, action);
    expect(drawer.inDrawer()).toMatchObject([
      {
        body: expect.stringContaining("wasn't sent"),
        actions: [{ id: action }],
      },
    ]);
    expect(drawer.history[0]?.actions).toMatchObject([{ id: action }]);

    api.on('confirmLeft', () => visit);
    await drawer.press(id, action);
    expect(api.callsTo('confirmLeft')[1]?.input).toMatchObject({
      body: { whole_group },
    });
    expect(drawer.inDrawer()).toEqual([]);
  },
);
