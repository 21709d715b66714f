import { DAY, WEEKDAYS } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { passTime } from '../../support/alerts';
import { auditTrail } from '../../support/audit-trail';
import { dumpRows } from '../../support/dump';
import { invitesOf, someGuest } from '../../support/invites';
import { named, namesInLog, readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { namesOn, startOnDevice } from '../../support/roll-call';
import { startServer } from '../../support/server';
import { readCsv } from '../../support/sheets';

const server = await startServer();
afterAll(server.stop);

async function setUp(timezone?: string) {
  const office = await createOffice(server, { timezone });
  const { admin } = office;
  const params = { id: office.location.id };
  return {
    ...office,
    ...invitesOf(server, office),
    keepFor: (days: number | null) =>
      admin.call('setRetention', { params, body: { days } }),
    preview: async (days: number) =>
      (await admin.call('previewRetention', { params, query: { days } })).count,
    checkOut: ({ id }: { id: string }) =>
      admin.call('checkOut', { params: { id }, body: {} }),
  };
}

test('a purged name is gone from search, export and roll-call reports, and its counts stay', async () => {
  const office = await setUp();
  const { admin, host } = office;
  const { id, code, url } = await office.invite();
  await office.scan(code);
  const device = startOnDevice(server, office, admin);
  device.mark(id);
  device.add('Mei Tanaka’s driver');
  await device.sync();
  await host.call('sayWhereGuestIs', {
    params: { id },
    body: { whereabouts: 'with_me', note: 'Ms Tanaka is by the gate' },
  });
  device.end();
  const params = { id: (await device.sync()).id };
  await office.checkOut({ id });
  await passTime(server, 4 * DAY);
  const { days } = await admin.call('getDashboard');
  expect(await namesInLog(admin, { q: 'tanaka' })).toEqual(['Mei Tanaka']);

  await office.keepFor(2);
  await server.sweep();

  expect(await namesInLog(admin, { q: 'tanaka' })).toEqual([]);
  const file = await admin.send('exportVisits', { query: { format: 'csv' } });
  const [, row] = readCsv(await file.text());
  expect(row?.slice(0, 8).join()).toBe(',,,,Lena Fischer,HQ,,Checked out');
  const report = await admin.call('getRollCall', { params });
  expect(namesOn(report)).toEqual([null, null]);
  expect(await (await fetch(url)).text()).not.toContain('Tanaka');
  expect((await admin.call('getDashboard')).days).toEqual(days);
  const { events } = await admin.call('getVisit', { params: { id } });
  expect(events.at(-1)?.type).toBe('deleted_field');
  // Bytes are dumped as \x…, and every ciphertext and token is bytes.
  const rows = await dumpRows(server.ctx.db, admin.org_id);
  expect(rows.filter(line => line.includes('\\x'))).toEqual([]);
});

test('the preview counts what a purge then takes: finished visits of that location, by its own days', async () => {
  server.clock.set('2031-06-01T20:00:00-07:00');
  const office = await setUp('America/Los_Angeles');
  const { admin, onSite, checkOut, preview } = office;
  const location_id = (await office.addLocation('Depot')).id;
  await checkOut(await onSite({ ...named('Other Location'), location_id }));
  await checkOut(await onSite(named('Left Early')));
  const overnight = await onSite(named('Left Next Day'));
  await onSite(named('Still Here'));
  await office.walkIn(named('Still Waiting'));
  server.clock.set('2031-06-02T00:30:00-07:00');
  await checkOut(overnight);

  server.clock.set('2031-06-08T23:30:00-07:00');
  expect([await preview(7), await preview(6), await preview(5)]).toEqual([
    0, 1, 2,
  ]);
  await office.keepFor(6);
  await server.sweep();
  expect(await namesInLog(admin)).toEqual([
    'Still Waiting',
    'Still Here',
    'Left Next Day',
    undefined,
    'Other Location',
  ]);
  expect(await preview(6)).toBe(0);

  await office.keepFor(null);
  await passTime(server, 9 * DAY);
  expect(await namesInLog(admin)).toContain('Left Next Day');
});

test("a series' code still admits after its first dates are purged", async () => {
  const { admin, invite, day, keepFor, scan } = await setUp();
  const { code } = await invite({
    repeat: { weekdays: [...WEEKDAYS], until: day(5) },
  });
  await keepFor(1);
  await passTime(server, 4 * DAY);

  const purged = (await readLog(admin)).filter(visit => !visit.visitor);
  expect(purged).toHaveLength(3);
  expect((await scan(code)).visitor?.full_name).toBe('Mei Tanaka');
});

test('a purge of several batches, run twice at once, makes one audit entry', async () => {
  const office = await setUp();
  await office.host.call('createGroup', {
    body: {
      ...office.occasion(),
      guests: Array.from({ length: 10 }, () => someGuest()),
      repeat: { weekdays: [...WEEKDAYS], until: office.day(29) },
    },
  });
  await passTime(server, 40 * DAY);
  await office.keepFor(1);
  while ((await office.preview(1)) > 0) {
    await Promise.all([server.sweep(), server.sweep()]);
  }

  const trail = await auditTrail(server, office);
  expect(
    trail.filter(({ action }) => action === 'visits_purged'),
  ).toMatchObject([{ actor_id: null, subject: { name: 'HQ', count: 300 } }]);
});

test.each([0, -1, 1.5, 3651, '', 'soon'])('%j days are refused', async days => {
  const { admin, location } = await setUp();
  const { fields } = await admin.refusal('setRetention', {
    params: { id: location.id },
    body: { days },
  });
  expect(fields).toEqual({ days: 'not_days:3650' });
});
