import { afterAll, expect, test } from 'vitest';
import { createOffice, type Person } from '../../support/office';
import { startServer } from '../../support/server';
import { auditTrail } from '../../support/audit-trail';
import { listen } from '../../support/socket';
import { upload } from '../../support/uploads';

const server = await startServer();
afterAll(server.stop);

const staffOf = async (admin: Person) => (await admin.call('listStaff')).items;

test('a preview saves nothing, an import leaves the unlisted alone, and a repeat changes nothing', async () => {
  const office = await createOffice(server);
  const { admin, location } = office;
  const file = 'Name,Email\nZed Okoro,zed@example.org';
  const query = { location_id: location.id, invitations: 'now' } as const;
  const before = await staffOf(admin);

  const { missing } = await upload(admin, 'previewStaffImport', file, query);
  expect(missing.map(person => person.email)).toEqual(
    before.map(person => person.email),
  );
  expect(await staffOf(admin)).toEqual(before);

  expect(await upload(admin, 'importStaff', file, query)).toMatchObject({
    added: 1,
    invited: 1,
  });
  const after = await staffOf(admin);
  expect(after).toMatchObject([
    ...before,
    { state: 'invited', location_ids: [location.id] },
  ]);

  expect(await upload(admin, 'importStaff', file, query)).toEqual({
    added: 0,
    changed: 0,
    skipped: 0,
    invited: 0,
  });
  expect(await staffOf(admin)).toEqual(after);
  await server.settle();
  expect(server.inbox.to('zed@example.org')).toHaveLength(1);
  expect(await auditTrail(server, office)).toMatchObject([
    { action: 'staff_imported', subject: { count: 1 } },
  ]);
});

test('invitations wait until the administrator sends them', async () => {
  const { admin } = await createOffice(server);
  await upload(
    admin,
    'importStaff',
    'Name,Email\nLate Comer,later@example.org',
  );
  await server.settle();
  expect(server.inbox.to('later@example.org')).toEqual([]);

  expect(await admin.call('inviteRemainingStaff')).toEqual({ invited: 1 });
  expect(await admin.call('inviteRemainingStaff')).toEqual({ invited: 0 });
  await server.settle();
  expect(server.inbox.to('later@example.org')).toHaveLength(1);
});

test('an empty cell erases nothing, and no one is reactivated', async () => {
  const { admin, receptionist, host } = await createOffice(server);
  await admin.call('updateStaff', {
    params: { id: host.id },
    body: { active: false },
  });
  const before = await staffOf(admin);

  const result = await upload(
    admin,
    'importStaff',
    `Name,Email,Phone,Role,Location\nRosa Ortiz,${receptionist.email},,,\nLena Married,${host.email},,,`,
  );

  expect(result).toMatchObject({ changed: 0, skipped: 1 });
  expect(await staffOf(admin)).toEqual(before);
});

test('an empty last name does not shorten a known name', async () => {
  const { admin, host } = await createOffice(server);
  const { rows } = await upload(
    admin,
    'previewStaffImport',
    `First name,Last name,Email\nLena,,${host.email}`,
  );
  expect(rows).toMatchObject([{ outcome: 'same', full_name: 'Lena Fischer' }]);
});

test('a changed role and locations hold at once', async () => {
  const { admin, host, location, addLocation } = await createOffice(server);
  const depot = await addLocation('Dépôt Nord');
  const { socket } = await listen(server.url, await host.token());

  await upload(
    admin,
    'importStaff',
    `Name,Email,Role,Office\nLena Fischer,${host.email},Receptionist,depot nord; hq`,
  );

  expect(await host.call('getMe')).toMatchObject({
    role: 'receptionist',
    location_ids: [depot.id, location.id],
  });
  await expect.poll(() => socket.connected).toBe(false);
});

test('a misspelt location is reported and takes none away', async () => {
  const { admin, host } = await createOffice(server);
  const { rows } = await upload(
    admin,
    'previewStaffImport',
    `Name,Email,Office\nLena Fischer,${host.email},Dpot`,
  );
  expect(rows).toMatchObject([
    {
      outcome: 'same',
      problems: [{ problem: 'unknown_location', value: 'Dpot' }],
    },
  ]);
});

test('a column of job titles makes no administrator, and no file demotes one', async () => {
  const { admin } = await createOffice(server);
  const file = `Name,Email,Role\nAlex Kovac,${admin.email},Host\nPat Clerk,pat@example.org,Administrator\n`;
  const rowsOf = async (text: string) =>
    (await upload(admin, 'previewStaffImport', text)).rows;

  expect(await rowsOf(file)).toMatchObject([
    { role: 'admin', problems: [{ problem: 'admin_kept' }] },
    { role: 'admin', problems: [] },
  ]);
  expect(
    (await rowsOf(`${file}Eve Dev,eve@example.org,Engineer`))[1],
  ).toMatchObject({
    role: 'host',
    problems: [{ problem: 'admin_not_granted' }],
  });
});

test("another organisation's member is added like anyone, and untouched there", async () => {
  const { admin } = await createOffice(server);
  const { host } = await createOffice(server);
  const result = await upload(
    admin,
    'importStaff',
    `Name,Email\nOther Name,${host.email}`,
  );
  expect(result.added).toBe(1);
  expect(await host.call('getMe')).toMatchObject({
    full_name: 'Lena Fischer',
    org_id: host.org_id,
  });
});

test('one file sent twice at the same moment adds and invites once', async () => {
  const { admin } = await createOffice(server);
  const send = () =>
    upload(admin, 'importStaff', 'Name,Email\nTwo Taps,twice@example.org', {
      invitations: 'now',
    });
  const results = await Promise.all([send(), send()]);
  expect(results.map(({ added, invited }) => added + invited).sort()).toEqual([
    0, 2,
  ]);
});
