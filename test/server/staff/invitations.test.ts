import { afterAll, expect, test } from 'vitest';
import { linkIn, passTime } from '../../support/alerts';
import { mailedCode } from '../../support/mailed-code';
import { createOffice, type Person } from '../../support/office';
import { startServer } from '../../support/server';
import { createClient } from '../../support/client';

const server = await startServer();
afterAll(server.stop);

const anyone = createClient(server.url);

const invite = (admin: Person, email: string) =>
  admin.call('inviteStaff', {
    body: {
      email,
      full_name: 'Noor Rahman',
      role: 'host',
      location_ids: admin.location_ids,
    },
  });

/** What accepts the latest invitation to this address. */
async function acceptance(email: string) {
  const { code } = await mailedCode(server, email);
  return { body: { email, code, password: 'a long enough password' } };
}

test('an invited person can host before accepting, and joins with the mailed code', async () => {
  const { admin, walkIn } = await createOffice(server);
  const { id, email, state } = await invite(admin, ' Noor@Northwind.example ');
  expect({ email, state }).toEqual({
    email: 'noor@northwind.example',
    state: 'invited',
  });
  const accepting = await acceptance(email);
  expect((await walkIn({ host_id: id })).status).toBe('pending');
  expect((await admin.refusal('withdrawStaff', { params: { id } })).code).toBe(
    'staff_has_visits',
  );

  await anyone.call('acceptInvitation', accepting);

  expect((await admin.call('getStaffMember', { params: { id } })).state).toBe(
    'joined',
  );
  expect(
    (await admin.refusal('resendStaffInvitation', { params: { id } })).code,
  ).toBe('already_joined');
});

test('a resent invitation carries a code that works', async () => {
  const { admin } = await createOffice(server);
  const { id, email } = await invite(admin, 'again@northwind.example');
  await server.settle();
  await admin.call('resendStaffInvitation', { params: { id } });

  const { user } = await anyone.call(
    'acceptInvitation',
    await acceptance(email),
  );
  expect(server.inbox.to(email)).toHaveLength(2);
  expect(user.id).toBe(id);
});

test("a withdrawn invitation's code is refused", async () => {
  const { admin } = await createOffice(server);
  const { id, email } = await invite(admin, 'withdrawn@northwind.example');
  const accepting = await acceptance(email);

  await admin.call('withdrawStaff', { params: { id } });

  expect((await anyone.refusal('acceptInvitation', accepting)).code).toBe(
    'wrong_code',
  );
  expect(
    (await admin.refusal('getStaffMember', { params: { id } })).status,
  ).toBe(404);
});

test("inviting another organisation's member reveals nothing and claims nothing", async () => {
  const { admin } = await createOffice(server);
  const { host } = await createOffice(server);
  const free = await invite(admin, 'free@northwind.example');

  const taken = await invite(admin, host.email);

  const { id, email, invited_at } = taken;
  expect(taken).toEqual({ ...free, id, email, invited_at });
  await anyone.refusal('acceptInvitation', await acceptance(email));
  expect(await admin.call('getStaffMember', { params: { id } })).toMatchObject(
    taken,
  );
  const { user } = await anyone.call('signIn', {
    body: { email, password: host.password },
  });
  expect(user.org_id).toBe(host.org_id);
});

test('an address invited by two organisations joins the one whose code is used', async () => {
  const email = 'wanted@contractor.example';
  const [first, second] = await Promise.all([
    createOffice(server),
    createOffice(server),
  ]);
  await invite(first.admin, email);
  const accepting = await acceptance(email);
  await invite(second.admin, email);

  const { user } = await anyone.call('acceptInvitation', accepting);
  expect(user.org_id).toBe(first.organisation.id);
});

test("a colleague's address, or another organisation's location, is refused", async () => {
  const { admin, host } = await createOffice(server);
  const elsewhere = (await createOffice(server)).location;
  const person = { full_name: 'Noor Rahman', role: 'host' } as const;

  expect(
    await admin.refusal('inviteStaff', {
      body: { ...person, email: host.email.toUpperCase() },
    }),
  ).toMatchObject({ status: 409, fields: { email: 'already_staff' } });
  expect(
    await admin.refusal('inviteStaff', {
      body: {
        ...person,
        email: 'new@northwind.example',
        location_ids: [elsewhere.id],
      },
    }),
  ).toMatchObject({ status: 404 });
});

test('a corrected address is invited afresh, and the old one keeps no code or link', async () => {
  const { admin, host, walkIn } = await createOffice(server);
  const { id, email: mistyped } = await invite(admin, 'nor@northwind.example');
  const oldCode = await acceptance(mistyped);
  await walkIn({ host_id: id });
  await passTime(server, 0);
  const oldLink = linkIn(server.inbox.to(mistyped).at(-1), 'Accept');
  const moveTo = (email: string) => ({ params: { id }, body: { email } });

  expect(await admin.refusal('updateStaff', moveTo(host.email))).toMatchObject({
    code: 'already_staff',
  });
  const { email } = await admin.call(
    'updateStaff',
    moveTo('n.rahman@northwind.example'),
  );

  expect((await fetch(oldLink)).status).toBe(410);
  expect(await anyone.refusal('acceptInvitation', oldCode)).toMatchObject({
    code: 'wrong_code',
  });
  await anyone.call('acceptInvitation', await acceptance(email));
  expect(await admin.refusal('updateStaff', moveTo(mistyped))).toMatchObject({
    code: 'already_joined',
  });
});

test('someone reactivated before they joined gets a code that works', async () => {
  const { admin } = await createOffice(server);
  const { id, email } = await invite(admin, 'back@northwind.example');
  for (const active of [false, true]) {
    await admin.call('updateStaff', { params: { id }, body: { active } });
  }
  const { user } = await anyone.call(
    'acceptInvitation',
    await acceptance(email),
  );
  expect(user.id).toBe(id);
});

test('"Forgot password" before joining mails the way in, and leaves the invitation good', async () => {
  const { admin } = await createOffice(server);
  const { email } = await invite(admin, 'early@northwind.example');
  const invitation = await acceptance(email);

  await anyone.call('forgotPassword', { body: { email } });
  await server.settle();

  const mail = server.inbox.to(email).at(-1);
  expect(mail?.subject).toBe("You haven't joined Anteroom yet");
  expect(mail?.text).not.toContain('code=');
  await anyone.call('acceptInvitation', invitation);
});
