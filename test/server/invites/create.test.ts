import { afterAll, expect, test } from 'vitest';
import { invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
server.clock.set('2027-03-10T17:00Z');
const office = await createOffice(server, { timezone: 'America/New_York' });
const { admin, host, receptionist } = office;
const { invite, inviteBody, mailsOf } = invitesOf(server, office);

test("a window is on the location's clock, and an end before the start is the next day", async () => {
  expect(await invite({ start: '22:00', end: '06:00' })).toMatchObject({
    status: 'invited',
    source: 'invite',
    scheduled_start: '2027-03-11T03:00:00.000Z',
    scheduled_end: '2027-03-11T11:00:00.000Z',
    invite: { send_status: 'queued', expires_at: '2027-03-11T13:00:00.000Z' },
  });
});

test.each([
  [{ date: '2027-03-09' }, { date: 'date_passed' }],
  [{ start: '09:00', end: '10:00' }, { end: 'window_ended' }],
  [{ start: '15:00', end: '15:00' }, { end: 'same_as_start' }],
  [{ date: '2027-03-14', start: '02:30' }, { start: 'skipped_time' }],
  [{ date: '2027-02-30' }, { date: 'invalid_date' }],
  [
    { visitor: { full_name: 'Mei', email: '' } },
    { 'visitor.email': 'required' },
  ],
])('%j is refused with its reason', async (given, fields) => {
  expect(
    await host.refusal('createInvite', { body: inviteBody(given) }),
  ).toMatchObject({
    status: 400,
    fields,
  });
});

test('only an administrator invites for someone else', async () => {
  const body = inviteBody();
  expect((await receptionist.refusal('createInvite', { body })).status).toBe(
    403,
  );
  expect((await admin.call('createInvite', { body })).host_id).toBe(host.id);
  const own = await receptionist.call('createInvite', {
    body: { ...body, host_id: undefined },
  });
  expect(own.host_id).toBe(receptionist.id);
});

test("the desk sees a colleague's invitation, but neither changes it nor gets its pass", async () => {
  const params = { id: (await invite()).id };
  for (const name of [
    'getPass',
    'resendInvite',
    'cancelVisit',
    'cancelSeries',
  ] as const) {
    expect((await receptionist.refusal(name, { params })).status).toBe(403);
  }
});

test('a repeated request makes one invitation and one mail', async () => {
  const request = { body: inviteBody(), headers: { 'idempotency-key': 'k1' } };
  const [first, second] = await Promise.all([
    host.call('createInvite', request),
    host.call('createInvite', request),
  ]);
  expect(second.id).toBe(first.id);
  expect(await mailsOf(first)).toHaveLength(1);
});
