import { addDays, localDate, type Input } from '@anteroom/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createOffice, type Office } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
let office: Office;

beforeEach(async () => {
  office = await createOffice(server, { timezone: 'Pacific/Auckland' });
});

const find = async (query: Input<'findHosts'>['query']) =>
  (await office.receptionist.call('findHosts', { query })).items;
const names = async (query: Input<'findHosts'>['query']) =>
  (await find(query)).map(host => host.full_name);

test('the search ignores case, accents and word order, and reads % as text', async () => {
  await office.addPerson('host', 'Łukasz Müller');
  await office.addPerson('host', "Seán O'Neill");

  expect(await names({ q: 'MULLER lukasz' })).toEqual(['Łukasz Müller']);
  expect(await names({ q: 'O’Neill' })).toEqual(["Seán O'Neill"]);
  expect(await names({ q: office.host.email })).toEqual(['Lena Fischer']);
  expect(await names({ q: '%' })).toEqual([]);
  expect(await names({ q: 'northwind' })).toEqual([]);
});

test("this location's people come first, then names that start as typed", async () => {
  const depot = await office.addLocation('Depot');
  await office.addPerson('host', 'Ann Abara', [depot.id]);
  await office.addPerson('host', 'Joanna Leeson');
  await office.addPerson('host', 'Zoe Annand');

  expect(await names({ q: 'ann', location_id: office.location.id })).toEqual([
    'Zoe Annand',
    'Joanna Leeson',
    'Ann Abara',
  ]);
});

test("an away host shows their cover through the location's last day away", async () => {
  const today = localDate(server.clock.now(), office.location.timezone);
  const awayUntil = (away_until: string) =>
    server.ctx.db
      .updateTable('users')
      .set({ away_until, cover_id: office.admin.id })
      .where('id', '=', office.host.id)
      .execute();

  await awayUntil(today);
  expect(await find({ q: 'lena' })).toMatchObject([
    { away_until: today, cover: { full_name: 'Alex Kovac' } },
  ]);

  await awayUntil(addDays(today, -1));
  expect(await find({ q: 'lena' })).toMatchObject([
    { away_until: null, cover: null },
  ]);
});

test('a long list goes on by its cursor', async () => {
  const seen = [];
  let cursor: string | undefined;
  do {
    const page = await office.host.call('findHosts', {
      query: { limit: 1, cursor },
    });
    seen.push(...page.items.map(host => host.full_name));
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  expect(seen).toEqual(['Alex Kovac', 'Lena Fischer', 'Rosa Ortiz']);
});

test('someone who has left is found only on request, after the others', async () => {
  const { id } = await office.addPerson('host', 'Lena Abara');
  await office.admin.call('updateStaff', {
    params: { id },
    body: { active: false },
  });

  expect(await names({ q: 'lena' })).toEqual(['Lena Fischer']);
  expect(await names({ q: 'lena', include: 'deactivated' })).toEqual([
    'Lena Fischer',
    'Lena Abara',
  ]);
});
