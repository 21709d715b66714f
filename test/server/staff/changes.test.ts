import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import { auditTrail } from '../../support/audit-trail';
import { createClient } from '../../support/client';
import { invitesOf } from '../../support/invites';
import { listen } from '../../support/socket';

const server = await startServer();
afterAll(server.stop);

const anyone = createClient(server.url);

test("a deactivated user's token, refresh token and open socket all die at once", async () => {
  const { admin, host } = await createOffice(server);
  const login = { email: host.email, password: host.password };
  const { access_token, refresh_token } = await anyone.call('signIn', {
    body: login,
  });
  const device = createClient(server.url, async () => access_token);
  const { socket } = await listen(server.url, access_token);
  const params = { id: host.id };

  await admin.call('updateStaff', { params, body: { active: false } });

  await expect.poll(() => socket.connected).toBe(false);
  await expect(listen(server.url, access_token)).rejects.toThrow(
    'unauthenticated',
  );
  expect((await device.refusal('getMe')).status).toBe(401);
  expect(
    (await anyone.refusal('refreshTokens', { body: { refresh_token } })).status,
  ).toBe(401);
  expect((await anyone.refusal('signIn', { body: login })).status).toBe(401);
  expect(
    (await admin.call('findHosts', { query: { q: 'lena' } })).items,
  ).toEqual([]);

  await admin.call('updateStaff', { params, body: { active: true } });
  expect((await device.refusal('getMe')).status).toBe(401);
  expect((await anyone.call('signIn', { body: login })).user.id).toBe(host.id);
});

test('a new role holds at once, closes the socket and is recorded', async () => {
  const office = await createOffice(server);
  const { admin, receptionist } = office;
  const { socket } = await listen(server.url, await receptionist.token());

  await admin.call('updateStaff', {
    params: { id: receptionist.id },
    body: { role: 'host', fire_warden: true, full_name: 'Rosa Ortiz' },
  });

  await expect.poll(() => socket.connected).toBe(false);
  const refusal = await receptionist.refusal('registerWalkIn', {
    body: office.walkInBody(),
  });
  expect(refusal.status).toBe(403);
  expect(await receptionist.call('getMe')).toMatchObject({
    fire_warden: true,
    phone: receptionist.phone,
    location_ids: receptionist.location_ids,
  });
  expect(await auditTrail(server, office)).toMatchObject([
    {
      action: 'staff_changed',
      actor_id: admin.id,
      subject: { changed: ['role', 'fire_warden'] },
    },
  ]);
});

test('a new location list alone closes the socket, and holds at once', async () => {
  const { admin, receptionist, addLocation, walkIn } =
    await createOffice(server);
  await walkIn();
  const { socket } = await listen(server.url, await receptionist.token());

  await admin.call('updateStaff', {
    params: { id: receptionist.id },
    body: { location_ids: [(await addLocation('Depot')).id] },
  });

  await expect.poll(() => socket.connected).toBe(false);
  expect((await receptionist.call('listVisits')).items).toEqual([]);
});

test('the last administrator stays one, even while another is invited', async () => {
  const { admin } = await createOffice(server);
  await admin.call('inviteStaff', {
    body: {
      email: 'next@northwind.example',
      full_name: 'Nia Next',
      role: 'admin',
    },
  });
  for (const body of [{ role: 'host' }, { active: false }] as const) {
    expect(
      await admin.refusal('updateStaff', { params: { id: admin.id }, body }),
    ).toMatchObject({
      status: 409,
      code: 'last_admin',
    });
  }
});

test(
  'two administrators demoting each other at the same moment leave one',
  { repeats: 4 },
  async () => {
    const { admin, addPerson } = await createOffice(server);
    const other = await addPerson('admin', 'Bea Lund');
    await Promise.all([admin.token(), other.token()]);
    const body = { role: 'host' };

    const replies = await Promise.all([
      admin.send('updateStaff', { params: { id: other.id }, body }),
      other.send('updateStaff', { params: { id: admin.id }, body }),
    ]);

    expect(replies.filter(reply => reply.ok)).toHaveLength(1);
    const profiles = await Promise.all([
      admin.call('getMe'),
      other.call('getMe'),
    ]);
    expect(profiles.map(user => user.role).sort()).toEqual(['admin', 'host']);
  },
);

test('handing over moves pending, upcoming and on-site visits, and leaves past ones', async () => {
  const office = await createOffice(server);
  const { admin, host } = office;
  const successor = await office.addPerson('host', 'Sam Osei');
  const pending = await office.walkIn();
  const open = [
    pending,
    await office.onSite(),
    await invitesOf(server, office).invite(),
  ];
  const past = await office.onSite();
  await admin.call('checkOut', { params: { id: past.id } });
  const params = { id: host.id };
  expect((await admin.call('getStaffMember', { params })).open_visits).toBe(3);

  await admin.call('updateStaff', {
    params,
    body: { active: false, hand_over_to: successor.id },
  });

  for (const { id } of open) {
    const visit = await successor.call('getVisit', { params: { id } });
    expect(visit.events.map(event => event.type)).toContain('host_changed');
  }
  expect(
    (await admin.call('getVisit', { params: { id: past.id } })).host_id,
  ).toBe(host.id);
  server.clock.advance(10_000);
  await server.sweep();
  await server.settle();
  expect(server.inbox.to(successor.email).map(mail => mail.subject)).toEqual([
    expect.stringContaining('Amara Okafor'),
  ]);
});

test("a hand-over to someone who can't host changes nothing", async () => {
  const office = await createOffice(server);
  const { admin, host, receptionist } = office;
  const stranger = (await createOffice(server)).host;
  await office.walkIn();
  await admin.call('updateStaff', {
    params: { id: receptionist.id },
    body: { active: false },
  });
  const params = { id: host.id };
  const codeFor = async (hand_over_to: string) =>
    (
      await admin.refusal('updateStaff', {
        params,
        body: { active: false, hand_over_to },
      })
    ).code;

  expect(await codeFor(receptionist.id)).toBe('host_inactive');
  expect(await codeFor(stranger.id)).toBe('not_found');
  expect(await codeFor(host.id)).toBe('invalid_input');
  expect(await admin.call('getStaffMember', { params })).toMatchObject({
    active: true,
    open_visits: 1,
  });
});

test('the list pages through namesakes without repeating one, and filters', async () => {
  const { admin, addPerson } = await createOffice(server);
  const namesakes = await Promise.all(
    [1, 2, 3].map(() => addPerson('host', 'José Silva')),
  );
  const query = { q: 'jose', limit: 2 };

  const first = await admin.call('listStaff', { query });
  const second = await admin.call('listStaff', {
    query: { ...query, cursor: first.next_cursor ?? '' },
  });

  expect([...first.items, ...second.items].map(person => person.id)).toEqual(
    namesakes.map(person => person.id).sort(),
  );
  expect(second.next_cursor).toBeNull();
  const desk = await admin.call('listStaff', {
    query: { role: 'receptionist', state: 'joined' },
  });
  expect(desk.items).toMatchObject([{ full_name: 'Rosa Ortiz' }]);
});
