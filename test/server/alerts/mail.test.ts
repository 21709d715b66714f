import { needsCallToHost } from '@anteroom/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  alertsOf,
  confirmAlerts,
  deliveriesOf,
  passTime,
} from '../../support/alerts';
import { createOffice, type Office } from '../../support/office';
import { startServer, type TestServer } from '../../support/server';

let server: TestServer;
let office: Office;
beforeAll(async () => void (server = await startServer()));
beforeEach(async () => {
  office = await createOffice(server);
  await office.host.token();
});
afterAll(() => server.stop());

const hostMails = () => server.inbox.to(office.host.email);
const deliveries = (id: string) => deliveriesOf(office.receptionist, id);
const deskMustCall = async (id: string) =>
  needsCallToHost(
    await office.receptionist.call('getVisit', { params: { id } }),
    server.clock.now(),
  );

test('a host whose devices confirm nothing is mailed, once, inside five seconds', async () => {
  const { id } = await office.walkIn({ purpose: 'Redundancy talk' });
  await passTime(server, 3_000);
  expect(hostMails().map(mail => mail.subject)).toEqual([
    'Amara Okafor is at HQ to see you',
  ]);
  expect(hostMails()[0]?.text).toContain('Redundancy talk');

  await confirmAlerts(office.host);
  await passTime(server, 60_000);
  expect(hostMails()).toHaveLength(1);
  expect(await deliveries(id)).toEqual(['email', 'app']);
});

test('a confirmed alert is mailed only after 30 seconds with no decision', async () => {
  const { id } = await office.walkIn();
  await Promise.all([confirmAlerts(office.host), confirmAlerts(office.host)]);
  await passTime(server, 20_000);
  expect(await deliveries(id)).toEqual(['app']);

  await passTime(server, 10_000);
  expect(await deliveries(id)).toEqual(['app', 'email']);
});

test('a decision in time spares the mail', async () => {
  const { id } = await office.walkIn();
  await confirmAlerts(office.host);
  await office.host.call('decideVisit', {
    params: { id },
    body: { decision: 'accept' },
  });
  await passTime(server, 60_000);
  expect(hostMails()).toEqual([]);
  expect(await alertsOf(office.host)).toEqual([]);
});

test('a reminder is mailed again, whatever was confirmed of the first alert', async () => {
  const { id } = await office.walkIn();
  await passTime(server, 3_000);
  const [first] = await alertsOf(office.host);
  await office.receptionist.call('remindHost', { params: { id } });
  await office.host.call('confirmAlertShown', {
    params: { id: first?.id ?? '' },
    body: { round: 1 },
  });
  await passTime(server, 3_000);
  expect(hostMails()).toHaveLength(2);
  expect(await alertsOf(office.host)).toMatchObject([{ round: 2 }]);
});

test('the desk is told to call as soon as nothing got through, until something does', async () => {
  server.inbox.refused.set(office.host.email, 550);
  const { id } = await office.walkIn();
  await passTime(server, 3_000);
  expect(await deliveries(id)).toEqual(['unreachable']);
  expect(await deskMustCall(id)).toBe(true);

  await confirmAlerts(office.host);
  expect(await deskMustCall(id)).toBe(false);
});

test('a refused mail is no alarm when the app was reached', async () => {
  server.inbox.refused.set(office.host.email, 550);
  const { id } = await office.walkIn();
  await confirmAlerts(office.host);
  await passTime(server, 30_000);
  expect(await deliveries(id)).toEqual(['app']);
});

test('a mail that is put off is tried again', async () => {
  server.inbox.refused.set(office.host.email, 451);
  const { id } = await office.walkIn();
  await passTime(server, 3_000);
  server.inbox.refused.clear();
  await expect.poll(() => deliveries(id)).toEqual(['unreachable', 'email']);
  expect(await deskMustCall(id)).toBe(false);
});

test("the mail is in the host's language, and a visitor's name stays text", async () => {
  await server.ctx.db
    .updateTable('users')
    .set({ language: 'es' })
    .where('id', '=', office.host.id)
    .execute();
  await office.walkIn({ visitor: { full_name: '<b>Zoë</b>' } });
  await passTime(server, 3_000);
  const [mail] = hostMails();
  expect(mail?.subject).toBe('<b>Zoë</b> te espera en HQ');
  expect(mail?.html).toContain('&lt;b&gt;Zoë');
  expect(mail?.html).not.toContain('<b>');
});
