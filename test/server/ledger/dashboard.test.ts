import { HOUR, TILES, WEEKDAYS, localDate } from '@anteroom/contract';
import { afterAll, expect, test, vi } from 'vitest';
import { invitesOf } from '../../support/invites';
import { named, readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);

test('each tile and bar equals its list, at every location and under All, around the clock', async () => {
  server.clock.set('2031-03-08T00:20:00Z');
  const office = await createOffice(server, {
    timezone: 'America/Los_Angeles',
  });
  const { admin } = office;
  const places = [
    office.location,
    await office.addLocation('Kathmandu', 'Asia/Kathmandu'),
    await office.addLocation('Kiritimati', 'Pacific/Kiritimati'),
  ];

  for (let round = 0; round < 5; round++) {
    for (const { id: location_id, timezone } of places) {
      const date = localDate(server.clock.now(), timezone);
      await invitesOf(server, office).invite({ location_id, date });
      await office.walkIn({ location_id });
      const { id } = await office.onSite({ location_id });
      if (round % 2) await admin.call('checkOut', { params: { id } });
    }
    for (const location_id of [undefined, places[round % 3].id]) {
      const figures = await admin.call('getDashboard', {
        query: { location_id },
      });
      for (const [tile, filters] of Object.entries(TILES)) {
        const status = filters.status.join();
        const list = await readLog(admin, { ...filters, status, location_id });
        expect(list.length).toBeGreaterThan(0);
        expect(figures[tile], tile).toBe(list.length);
      }
      expect(figures.days).toHaveLength(7);
      for (const { date, count } of figures.days.slice(-4)) {
        expect(
          await readLog(admin, {
            status: 'checked_in,checked_out',
            from: date,
            to: date,
            location_id,
          }),
        ).toHaveLength(count);
      }
    }
    server.clock.advance(10 * HOUR);
  }
});

test('an evening in Los Angeles counts on its own day', async () => {
  server.clock.set('2031-06-11T01:30:00Z');
  const { admin, onSite } = await createOffice(server, {
    timezone: 'America/Los_Angeles',
  });
  await onSite();

  const figures = await admin.call('getDashboard');
  expect(figures.checked_in_today).toBe(1);
  expect(figures.days.at(0)).toEqual({ date: '2031-06-04', count: 0 });
  expect(figures.days.at(-1)).toEqual({ date: '2031-06-10', count: 1 });
});

test("the feed holds the chosen location's latest events, newest first", async () => {
  const { admin, location, addLocation, onSite, walkIn } =
    await createOffice(server);
  const depot = await addLocation('Depot');
  await onSite(named('Mei'));
  await walkIn({ ...named('Owen'), location_id: depot.id });
  await server.settle();

  const lines = async (query = {}) =>
    (await admin.call('getDashboard', { query })).feed.map(
      entry => `${entry.visitor_name} ${entry.type} ${entry.location.name}`,
    );
  const atHq = ['Mei accepted HQ', 'Mei created HQ'];
  expect(await lines()).toEqual(['Owen created Depot', ...atHq]);
  expect(await lines({ location_id: location.id })).toEqual(atHq);
});

test('a series takes one line of the feed', async () => {
  const office = await createOffice(server);
  const { invite, day } = invitesOf(server, office);
  await office.walkIn(named('Owen'));
  await invite({ repeat: { weekdays: WEEKDAYS, until: day(30) } });

  const { feed } = await office.admin.call('getDashboard');
  expect(feed.map(entry => entry.visitor_name)).toEqual(['Mei Tanaka', 'Owen']);
});

test('events of one instant each have a line of the feed', async () => {
  const { admin, walkIn } = await createOffice(server);
  const now = server.clock.now();
  const instant = vi.spyOn(server.clock, 'now').mockReturnValue(now);
  await walkIn(named('Mei'));
  await walkIn(named('Owen'));
  instant.mockRestore();

  const { feed } = await admin.call('getDashboard');
  expect(feed.map(entry => entry.visitor_name)).toEqual(['Owen', 'Mei']);
  expect(feed[0].at).toBe(feed[1].at);
});
