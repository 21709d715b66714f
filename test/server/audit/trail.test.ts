import { DAY } from '@anteroom/contract';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { passTime } from '../../support/alerts';
import { createClient } from '../../support/client';
import { named } from '../../support/log';
import { createOffice, type Person } from '../../support/office';
import { startServer } from '../../support/server';
import { readCsv } from '../../support/sheets';
import { LISTED, watchlistOf } from '../../support/watchlist';

const server = await startServer();
afterAll(server.stop);

const trailOf = async (admin: Person, query = {}) =>
  (await admin.call('listAudit', { query })).items;

test("the trail says who did what, and holds no visitor's details", async () => {
  const office = await createOffice(server);
  const { admin, host } = office;
  const { email, password } = admin;
  const { list, review } = watchlistOf(office);
  const at = ({ id }: { id: string }) => ({ params: { id } });
  const here = at(office.location);

  await createClient(server.url).call('signIn', { body: { email, password } });
  await admin.call('updateStaff', { ...at(host), body: { fire_warden: true } });
  const { items } = await admin.call('getForm', here);
  await admin.call('saveForm', { ...here, body: { items: items.slice(0, 2) } });
  const entry = await list();
  const cleared = await office.walkIn({
    visitor: { full_name: LISTED, id_number: 'X99104821' },
  });
  await review(cleared, 'clear');
  await review(await office.walkIn(named(LISTED)), 'refuse');
  await admin.call('changeWatchlistEntry', {
    ...at(entry),
    body: { full_name: LISTED, reason: 'Court order' },
  });
  await admin.call('removeFromWatchlist', at(entry));
  await admin.call('revealIdNumber', { ...at(cleared), body: { password } });
  await admin.call('exportVisits', { query: { format: 'csv', q: 'Marlowe' } });
  await admin.call('deleteVisit', at(cleared));
  const visit_ids = [(await office.walkIn()).id];
  await admin.call('erasePersonalData', { body: { visit_ids } });
  await admin.call('setRetention', { ...here, body: { days: 1 } });
  await passTime(server, 3 * DAY);
  await admin.call('setRetention', { ...here, body: { days: null } });

  const trail = (await trailOf(admin)).reverse();
  expect(trail.map(({ words }) => Object.values(words).join('|'))).toEqual([
    'Alex Kovac|Signed in|',
    'Alex Kovac|Staff member changed|Lena Fischer · Fire warden',
    'Alex Kovac|Form changed|HQ',
    'Alex Kovac|Watchlist entry added|',
    'Alex Kovac|Held visit cleared|',
    'Alex Kovac|Held visit refused|',
    'Alex Kovac|Watchlist entry changed|Reason',
    'Alex Kovac|Watchlist entry removed|',
    'Alex Kovac|ID number shown|',
    'Alex Kovac|Visits exported|Total: 2',
    'Alex Kovac|Visit deleted|',
    "Alex Kovac|A person's visits erased|Total: 1",
    'Alex Kovac|Retention set|HQ · Days: 1',
    'The server|Personal details removed from old visits|HQ · Total: 1',
    'Alex Kovac|Retention turned off|HQ',
  ]);
  expect(JSON.stringify(trail)).not.toMatch(/Marlowe|Okafor|X991|Court/i);
  expect(
    await trailOf(admin, { topic: 'sign_ins', language: 'es' }),
  ).toMatchObject([
    { actor_id: admin.id, words: { what: 'Inicio de sesión' } },
  ]);
});

test("the export has the reader's days and times, and is itself recorded", async () => {
  const { admin } = await createOffice(server);
  for (const [name, instant] of [
    ['Depot', '2031-03-01T18:00:00Z'],
    ['=1+1', '2031-03-01T19:00:00Z'],
  ] as const) {
    server.clock.set(instant);
    await admin.call('createLocation', { body: { name, timezone: 'UTC' } });
  }
  const day = { from: '2031-03-02', to: '2031-03-02' };
  const response = await admin.send('exportAudit', {
    query: { ...day, timezone: 'Asia/Kolkata', format: 'csv' },
  });

  const [headings, ...rows] = readCsv(await response.text());
  expect(headings?.[0]).toBe('Time (Asia/Kolkata)');
  expect(rows).toEqual([
    [
      '2031-03-02 00:30',
      'Alex Kovac',
      admin.email,
      'Location added',
      expect.stringMatching(/^[^=]=1\+1$/),
      expect.any(String),
    ],
  ]);
  expect((await trailOf(admin))[0]).toMatchObject({
    action: 'audit_exported',
    subject: { count: 1 },
  });
});

test('a long trail is paged and exported whole, and the database refuses to change it', async () => {
  const { admin } = await createOffice(server);
  const { db } = server.ctx;
  await sql`insert into audit_entries (org_id, action, subject, at)
    select ${admin.org_id}, 'visits_purged', jsonb_build_object('count', n), ${server.clock.now()}
    from generate_series(1, 2500) n`.execute(db);

  const first = await admin.call('listAudit', { query: { limit: 3 } });
  const [next] = await trailOf(admin, { cursor: first.next_cursor });
  expect(next?.subject.count).toBe(2497);
  const file = await admin.send('exportAudit', { query: { format: 'csv' } });
  expect(readCsv(await file.text())).toHaveLength(2501);

  for (const change of [
    sql`update audit_entries set actor_id = null`,
    sql`delete from audit_entries`,
    sql`truncate audit_entries`,
  ]) {
    await expect(change.execute(db)).rejects.toThrow('append-only');
  }
});
