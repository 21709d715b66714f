import { DAY, HOUR } from '@anteroom/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { kindsOf, linkIn, passTime } from '../../support/alerts';
import { createOffice, type Office } from '../../support/office';
import { startServer, type TestServer } from '../../support/server';

let server: TestServer;
let office: Office;
let params: { id: string };
beforeAll(async () => void (server = await startServer()));
beforeEach(async () => {
  // 15:00 in Los Angeles.
  server.clock.set('2027-06-07T22:00:00Z');
  office = await createOffice(server, { timezone: 'America/Los_Angeles' });
  await office.host.token();
  params = { id: (await office.onSite()).id };
});
afterAll(() => server.stop());

const hostMails = () => server.inbox.to(office.host.email);
const visit = () => office.admin.call('getVisit', { params });
const sayLeft = (left_at: string) =>
  fetch(linkIn(hostMails()[0], 'They have left'), {
    method: 'POST',
    body: new URLSearchParams({ choice: 'left', left_at }),
  });

test("the host is asked once, after the location's midnight, and the visitor stays listed", async () => {
  await passTime(server, 8 * HOUR);
  expect(await kindsOf(office.host)).toEqual([]);

  server.clock.advance(2 * HOUR);
  await Promise.all([server.sweep(), server.sweep(), server.sweep()]);
  await passTime(server, DAY);
  await passTime(server, DAY);
  expect(hostMails().map(mail => mail.subject)).toEqual([
    'Has Amara Okafor left HQ?',
  ]);
  const { status, events } = await visit();
  expect(status).toBe('checked_in');
  expect(events.filter(({ type }) => type === 'asked_if_left')).toHaveLength(1);
});

test('a host can check a visitor out only once they are overdue', async () => {
  const early = await office.host.refusal('confirmLeft', { params, body: {} });
  expect(early.code).toBe('wrong_status');

  await passTime(server, DAY);
  expect(await kindsOf(office.host)).toEqual(['overdue']);
  await office.host.call('confirmLeft', { params, body: {} });
  expect((await visit()).status).toBe('checked_out');
  expect(await kindsOf(office.host)).toEqual([]);
});

test("the mail's page takes the local time at which they left, and none before their arrival", async () => {
  await passTime(server, DAY);
  await passTime(server, 3_000);
  for (const time of ['2027-06-07T14:00', 'teatime']) {
    expect((await sayLeft(time)).status).toBe(400);
  }
  await sayLeft('2027-06-07T17:30');
  expect((await visit()).checked_out_at).toBe('2027-06-08T00:30:00.000Z');
});

test("the mail's page takes the very minute of their arrival, which its field offers", async () => {
  await passTime(server, DAY);
  await passTime(server, 3_000);
  await sayLeft('2027-06-07T15:00');
  const { checked_in_at, checked_out_at } = await visit();
  expect(checked_out_at).toBe(checked_in_at);
});
