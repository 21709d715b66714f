import { afterAll, expect, test } from 'vitest';
import { invitesOf } from '../../support/invites';
import { addBareVisits, named, namesInLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import { readCsv } from '../../support/sheets';

const server = await startServer();
afterAll(server.stop);

const visitor = {
  full_name: 'Zoë Fischer',
  email: 'zoe@kestrel.example',
  phone: '+447700900123',
};

async function setUp() {
  const office = await createOffice(server);
  const { invite, day, refusedScan } = invitesOf(server, office);
  const present = await office.onSite({ visitor });
  const future = await invite({ visitor, date: day(9) });
  await office.walkIn(named('Omar Said', 'Fischer Freight'));
  await office.walkIn({
    visitor: { full_name: 'Ann Lee', phone: '+15550900123' },
  });
  const body = { visit_ids: [future.id, present.id] };
  return { office, admin: office.admin, body, future, refusedScan };
}

test.each([0, 5_000])(
  'a person is found by name, e-mail or phone behind %i later visits, and never by a company or a host',
  async later => {
    const { office, admin, body } = await setUp();
    await addBareVisits(server, office, later);
    async function find(q: string) {
      const { items } = await admin.call('findPersonalData', { query: { q } });
      return items.map(visit => visit.id);
    }
    for (const q of [
      'fischer',
      'fisch zoe',
      'ZOE@kestrel.example',
      '+44 7700 900123',
      '07700-900123',
    ]) {
      expect([q, await find(q)]).toEqual([q, body.visit_ids]);
    }
    for (const q of ['', 'lena', 'freight', 'zoe@other.example']) {
      expect([q, await find(q)]).toEqual([q, []]);
    }
  },
);

test('just the ticked visits are exported', async () => {
  const { admin, body } = await setUp();
  const params = await admin.call('selectPersonalData', { body });
  const query = { format: 'csv' };
  const file = await admin.send('exportPersonalData', { params, query });

  const rows = readCsv(await file.text()).slice(1);
  expect(rows.map(row => [row[0], row[7]])).toEqual([
    ['Zoë Fischer', 'Checked in'],
    ['Zoë Fischer', 'Invited'],
  ]);
});

test('erasing takes the ticked visits and the code of a future one, in our organisation only', async () => {
  const { admin, body, future, refusedScan } = await setUp();
  const stranger = (await createOffice(server)).admin;
  for (const name of ['selectPersonalData', 'erasePersonalData'] as const) {
    expect((await stranger.refusal(name, { body })).status).toBe(404);
  }

  expect(await admin.call('erasePersonalData', { body })).toEqual({ count: 2 });
  expect(await namesInLog(admin)).toEqual(['Ann Lee', 'Omar Said']);
  expect((await refusedScan(future.code)).code).toBe('invalid_code');
});
