import { randomBytes } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { createClient } from '../../support/client';
import { install, type Installation } from '../../support/installation';
import { invitesOf } from '../../support/invites';
import { mailedCode } from '../../support/mailed-code';

let site: Installation;
beforeAll(async () => {
  site = await install('out/releases/commands');
});
afterEach(() => site.killAll());
afterAll(() => site.remove());

test('recover-admin lets a locked-out administrator back in, and signs their devices out', async () => {
  const { admin } = site.office;
  const { email } = admin;
  const anyone = createClient(site.setup.url);
  await admin.call('getMe');
  const guess = { body: { email, password: 'forgotten password' } };
  await expect
    .poll(() => anyone.refusal('signIn', guess))
    .toMatchObject({ code: 'slow_down' });

  const { code, stdout } = await site.run([
    'manage.js',
    'recover-admin',
    email.toUpperCase(),
  ]);

  expect(code).toBe(0);
  const password = stdout.trim().split(' ').at(-1);
  const { user } = await anyone.call('signIn', { body: { email, password } });
  expect(user).toMatchObject({ id: admin.id, role: 'admin' });
  expect(await admin.refusal('getMe')).toMatchObject({ status: 401 });
});

test('recover-admin names an address that no one has', async () => {
  expect(
    await site.run(['manage.js', 'recover-admin', 'no@one.example']),
  ).toMatchObject({
    code: 1,
    stderr: 'No one has joined an organisation as no@one.example.\n',
  });
});

test('after change-secret, visits, search and every mailed code work, and the old secret does not', async () => {
  const { setup, office } = site;
  const location_id = office.location.id;
  const visit = await office.walkIn();
  const { code } = await invitesOf(setup, {
    ...office,
    admin: office.host,
  }).invite();
  const email = 'new.colleague@northwind.example';
  const manager = await office.addPerson('admin', 'Priya Nair');
  await manager.call('inviteStaff', {
    body: {
      email,
      full_name: 'Noor Haddad',
      role: 'host',
      location_ids: [location_id],
    },
  });
  const staffCode = (await mailedCode(setup, email)).code;
  const oldToken = await manager.token();
  const secret = randomBytes(32).toString('base64');
  const change = () =>
    site.run(['manage.js', 'change-secret'], { NEW_SECRET_KEY: secret });

  expect((await change()).stderr).toContain('Stop every Anteroom server');
  await setup.halt();
  expect(await change()).toMatchObject({ code: 0, stderr: '' });

  expect((await site.run(['main.js'])).stderr).toContain('SECRET_KEY is not');
  const server = await site.start({ SECRET_KEY: secret });
  const before = createClient(server.url, async () => oldToken);
  expect(await before.refusal('getMe')).toMatchObject({ status: 401 });
  const admin = await server.signIn(manager);
  const found = await admin.call('listVisits', { query: { q: 'okafor' } });
  expect(found.items).toMatchObject([{ id: visit.id, visitor: visit.visitor }]);
  expect(
    await admin.call('checkInByCode', { body: { code, location_id } }),
  ).toMatchObject({ status: 'checked_in' });
  const joined = await createClient(server.url).call('acceptInvitation', {
    body: { email, code: staffCode, password: 'a password of her own' },
  });
  expect(joined.user.full_name).toBe('Noor Haddad');
});
