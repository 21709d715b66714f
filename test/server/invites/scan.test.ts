import { HOUR, badgeCode } from '@anteroom/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { alertsOf } from '../../support/alerts';
import { invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import { listen } from '../../support/socket';

const server = await startServer();
afterAll(server.stop);
const office = await createOffice(server);
const { admin, host, receptionist } = office;
const { invite, scan, refusedScan, day } = invitesOf(server, office);

const read = (id: string) => admin.call('getVisit', { params: { id } });
const stepsOf = async (id: string, type: string) =>
  (await read(id)).events.filter(event => event.type === type);

beforeEach(() => server.clock.set(`${day(1)}T08:00Z`));

test('one scan checks a guest in, and the next offers checkout', async () => {
  const { id, code } = await invite();
  expect(code).toMatch(/^vms:\w{32}$/);
  expect(await scan(code)).toMatchObject({
    id,
    status: 'checked_in',
    details_missing: false,
  });
  expect(await stepsOf(id, 'checked_in')).toMatchObject([
    { channel: 'qr', actor_id: receptionist.id },
  ]);
  expect(await refusedScan(code)).toMatchObject({
    code: 'already_checked_in',
    visit_id: id,
  });

  await receptionist.call('checkOut', { params: { id } });
  expect(await refusedScan(code)).toMatchObject({
    code: 'invite_used',
    visit_id: id,
  });
});

test("text that is not ours, and another organisation's code, are not valid", async () => {
  const theirs = await invitesOf(server, await createOffice(server)).invite();
  for (const code of [
    '',
    'https://example.com',
    'vms:\0',
    `vms:${'a'.repeat(32)}`,
    theirs.code,
    badgeCode(theirs.id),
  ]) {
    expect(await refusedScan(code)).toEqual({
      status: 404,
      code: 'invalid_code',
      message: "This isn't a valid invitation",
    });
  }
});

test("another location's invitation names that location and no more", async () => {
  const depot = await office.addLocation('Depot');
  const { code } = await invite({ location_id: depot.id });
  expect(await refusedScan(code)).toEqual({
    status: 409,
    code: 'wrong_location',
    message: 'This invitation is for Depot',
    values: { location: 'Depot' },
  });
  const elsewhere = { body: { code, location_id: depot.id } };
  expect((await receptionist.refusal('checkInByCode', elsewhere)).status).toBe(
    403,
  );
});

test("tomorrow's and a cancelled invitation are refused, and stay as they are", async () => {
  const { id, code } = await invite({ date: day(1) });
  expect(await refusedScan(code)).toMatchObject({
    code: 'wrong_day',
    visit_id: id,
  });
  expect((await read(id)).status).toBe('invited');
  await host.call('cancelVisit', { params: { id } });
  expect((await refusedScan(code)).code).toBe('invite_cancelled');
});

test('an invitation lapses two hours after its end, and sweeps at once expire it once', async () => {
  const { id, code, scheduled_end } = await invite({ end: '10:00' });
  server.clock.set(scheduled_end!);
  server.clock.advance(1.9 * HOUR);
  await server.sweep();
  expect((await read(id)).status).toBe('invited');

  server.clock.advance(0.2 * HOUR);
  expect((await refusedScan(code)).code).toBe('invite_expired');
  await Promise.all([server.sweep(), server.sweep(), server.sweep()]);
  expect((await read(id)).status).toBe('expired');
  expect(await stepsOf(id, 'expired')).toHaveLength(1);
});

test("a deactivated host's guest is not checked in", async () => {
  const leaver = await office.addPerson('host', 'Sam Osei');
  const { id, code } = await invite({ host_id: leaver.id });
  await server.ctx.db
    .updateTable('users')
    .set({ active: false })
    .where('id', '=', leaver.id)
    .execute();
  expect(await refusedScan(code)).toMatchObject({
    code: 'host_inactive',
    visit_id: id,
  });
});

test('of many desks that scan one code at once, one checks the guest in', async () => {
  const { id, code } = await invite();
  const { socket, heard } = await listen(server.url, await host.token());
  const body = { code, location_id: office.location.id };
  const responses = await Promise.all(
    Array.from({ length: 12 }, (_, at) =>
      (at % 2 ? admin : receptionist).send('checkInByCode', { body }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(11).fill(409),
  ]);
  expect(await stepsOf(id, 'checked_in')).toHaveLength(1);
  expect(
    (await alertsOf(host)).filter(alert => alert.visit.id === id),
  ).toMatchObject([{ kind: 'arrived', round: 1 }]);
  await expect
    .poll(() => heard.filter(({ event }) => event === 'visit.checked_in'))
    .toMatchObject([{ visit_id: id, status: 'checked_in' }]);
  socket.close();
});

test('an evening in Los Angeles is still its own day after midnight in UTC', async () => {
  const west = await createOffice(server, { timezone: 'America/Los_Angeles' });
  const there = invitesOf(server, west);
  const { code } = await there.invite({
    date: day(),
    start: '17:00',
    end: '18:00',
  });
  server.clock.set(`${day(1)}T01:30Z`);
  expect((await there.scan(code)).status).toBe('checked_in');
});

test('a guest without their code is checked in by the same rules', async () => {
  const tomorrow = await invite({ date: day(1) });
  expect(
    await receptionist.refusal('checkInByHand', {
      params: { id: tomorrow.id },
    }),
  ).toMatchObject({ code: 'wrong_day' });
  const { id } = await invite();
  await receptionist.call('checkInByHand', { params: { id } });
  expect(await stepsOf(id, 'checked_in')).toMatchObject([{ channel: 'desk' }]);
});

test("the desk cannot check a walk-in in past their host's decision", async () => {
  const { id } = await office.walkIn();
  expect(
    await receptionist.refusal('checkInByHand', { params: { id } }),
  ).toMatchObject({ code: 'wrong_status' });
});

test('a held visit needs its review first', async () => {
  const { id, code } = await invite();
  await server.ctx.db
    .updateTable('visits')
    .set({ held: true })
    .where('id', '=', id)
    .execute();
  expect((await refusedScan(code)).code).toBe('held');
});

test('a badge offers checkout, and lets no one in', async () => {
  const { id } = await office.onSite();
  expect(await refusedScan(badgeCode(id))).toMatchObject({
    code: 'already_checked_in',
    visit_id: id,
  });
  const invited = await invite();
  expect((await refusedScan(badgeCode(invited.id))).code).toBe('invalid_code');
  expect((await read(invited.id)).status).toBe('invited');
});
