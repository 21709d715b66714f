import { afterAll, expect, test } from 'vitest';
import { invitesOf, someGuest } from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);

const guestsOf = (length: number) =>
  Array.from({ length }, (_, at) => someGuest(`Guest ${at}`));

async function inviteGroup({ days = 1 } = {}) {
  const office = await createOffice(server);
  const invites = invitesOf(server, office);
  const repeat = {
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    until: invites.day(days - 1),
  };
  const first = await office.host.call('createGroup', {
    body: {
      ...invites.occasion(),
      guests: guestsOf(4),
      ...(days > 1 && { repeat }),
    },
  });
  await server.settle();
  const params = { id: first.group_id! };
  const { items: visits } = await office.host.call('listVisits', {
    query: { group_id: params.id, order: 'soonest' },
  });
  return { ...office, ...invites, params, visits };
}

test('each guest has their own code and mail, and arrivals are counted', async () => {
  const { host, params, visits, passOf, mailsOf, scan } = await inviteGroup();
  const passes = await Promise.all(visits.map(passOf));
  expect(new Set(passes.map(pass => pass.code)).size).toBe(4);
  for (const [at, visit] of visits.entries()) {
    expect(await mailsOf(visit)).toMatchObject([
      { text: expect.stringContaining(passes[at]!.url) },
    ]);
  }
  await scan(passes[0]!.code);
  await host.call('cancelVisit', { params: { id: visits[1]!.id } });
  expect(await host.call('getGroup', { params })).toMatchObject({
    guests: 3,
    arrived: 1,
    invited: 2,
  });
});

test('moving and cancelling all reach only those who are still expected', async () => {
  const { host, params, visits, passOf, mailsOf, scan, day } =
    await inviteGroup();
  await scan((await passOf(visits[0]!)).code);
  const body = { date: day(1), start: '14:00', end: '15:00' };
  const moved = await host.call('rescheduleGroup', { params, body });
  expect(moved.visit.scheduled_start).toContain(day(1));
  await server.settle();
  expect(await host.call('cancelGroup', { params })).toMatchObject({
    guests: 1,
    arrived: 1,
    invited: 0,
  });

  expect(await mailsOf(visits[0]!)).toHaveLength(1);
  expect((await mailsOf(visits[3]!)).map(mail => mail.subject)).toEqual([
    expect.stringContaining('Your invitation'),
    expect.stringContaining('has changed'),
    expect.stringContaining('is cancelled'),
  ]);
});

test("a group is its host's to change, and unknown to other hosts and organisations", async () => {
  const { receptionist, addPerson, params } = await inviteGroup();
  const colleague = await addPerson('host', 'Sam Osei');
  const outsider = (await createOffice(server)).admin;
  expect((await receptionist.refusal('cancelGroup', { params })).status).toBe(
    403,
  );
  for (const other of [colleague, outsider]) {
    expect((await other.refusal('getGroup', { params })).status).toBe(404);
    expect((await other.refusal('cancelGroup', { params })).status).toBe(404);
  }
});

test('a group that repeats is listed once, and is cancelled for one date or all', async () => {
  const { host, params, invite, day } = await inviteGroup({ days: 3 });
  const single = await invite({ date: day(5) });
  const page = await host.call('listInvites', { query: { limit: 1 } });
  expect(page.items).toMatchObject([{ group_id: params.id }]);
  expect(
    await host.call('listInvites', { query: { cursor: page.next_cursor! } }),
  ).toMatchObject({
    items: [{ id: single.id }],
    next_cursor: null,
  });

  await host.call('cancelGroup', { params });
  const [tomorrow] = (await host.call('listInvites')).items;
  await host.call('cancelGroup', {
    params: { id: tomorrow!.group_id! },
    body: { every_date: true },
  });
  expect((await host.call('listInvites')).items).toMatchObject([
    { id: single.id },
  ]);
});

test('too many guests, or one bad address, saves no one', async () => {
  const office = await createOffice(server);
  const problemsOf = async (guests: ReturnType<typeof guestsOf>) => {
    const body = { ...invitesOf(server, office).occasion(), guests };
    return (await office.host.refusal('createGroup', { body })).fields;
  };
  expect(await problemsOf(guestsOf(1001))).toEqual({ guests: 'too_many:1000' });
  expect(
    await problemsOf([someGuest(), { ...someGuest(), email: 'mei@' }]),
  ).toEqual({
    'guests.1.email': 'invalid_email',
  });
  expect((await office.host.call('listInvites')).items).toEqual([]);
});
