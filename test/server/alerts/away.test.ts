import { afterAll, beforeAll, expect, test } from 'vitest';
import { createOffice, type Office } from '../../support/office';
import { startServer, type TestServer } from '../../support/server';

let server: TestServer;
let office: Office;
beforeAll(async () => {
  server = await startServer();
  server.clock.set('2027-06-07T13:00:00Z');
  office = await createOffice(server);
});
afterAll(() => server.stop());

const away_until = '2027-06-11';
const asDeskSees = async () =>
  (await office.receptionist.call('findHosts', { query: { q: 'Lena' } })).items;

test('the desk sees an absence and its cover, until the host is back', async () => {
  const cover = { id: office.admin.id, full_name: 'Alex Kovac' };
  await office.host.call('setAway', {
    body: { away_until, cover_id: cover.id },
  });
  expect(await office.host.call('getAway')).toEqual({ away_until, cover });
  expect(await asDeskSees()).toMatchObject([{ away_until, cover }]);

  await office.host.call('setAway', { body: { away_until: null } });
  expect(await asDeskSees()).toMatchObject([{ away_until: null, cover: null }]);
});

test("a past day, oneself and another organisation's staff are refused", async () => {
  const stranger = (await createOffice(server)).host;
  const bodies = [
    { away_until: '2027-06-06' },
    { away_until, cover_id: office.host.id },
    { away_until, cover_id: stranger.id },
  ];
  expect(
    await Promise.all(
      bodies.map(body => office.host.refusal('setAway', { body })),
    ),
  ).toMatchObject([
    { fields: { away_until: 'date_passed' } },
    { fields: { cover_id: 'own_cover' } },
    { status: 404 },
  ]);
});
