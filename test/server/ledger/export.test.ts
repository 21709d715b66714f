import { EXPORT_ROW_LIMIT, HOUR } from '@anteroom/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { addBareVisits, named } from '../../support/log';
import { createOffice, type Person } from '../../support/office';
import { startServer } from '../../support/server';
import { readCsv, readXlsx } from '../../support/sheets';

const server = await startServer();
afterAll(server.stop);

const download = (admin: Person, format: string, filters = {}) =>
  admin.send('exportVisits', { query: { ...filters, format } });
const csvOf = async (admin: Person, filters = {}) =>
  readCsv(await (await download(admin, 'csv', filters)).text());
const xlsxOf = async (admin: Person) =>
  readXlsx(await (await download(admin, 'xlsx')).arrayBuffer());

const HEADINGS =
  'Visitor name,Company,Email,Phone,Host,Location,Purpose,Status,Check-in time,Check-out time'.split(
    ',',
  );

describe('awkward text', async () => {
  server.clock.set('2031-07-01T23:30:10Z');
  const { admin, onSite, walkIn } = await createOffice(server, {
    timezone: 'Asia/Kolkata',
  });
  const { id } = await onSite({
    purpose: 'Say "hi", <b>&',
    visitor: {
      full_name: 'Zoë Müller',
      company: '=1+1',
      email: 'zoe@example.com',
      phone: '+447700900123',
      id_number: 'X99104821',
    },
  });
  await walkIn({
    visitor: { full_name: '李明 🙂', company: '@SUM(A1)', phone: '0201234567' },
  });
  server.clock.advance(HOUR);
  await admin.call('checkOut', { params: { id } });

  test('is whole in CSV, and never a formula', async () => {
    const response = await download(admin, 'csv');
    const file = Buffer.from(await response.arrayBuffer());
    expect(response.headers.get('content-disposition')).toContain('visits.csv');
    expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(readCsv(file.toString()).map(row => row.join('|'))).toEqual([
      [...HEADINGS, 'ID number'].join('|'),
      `Zoë Müller|'=1+1|zoe@example.com|'+447700900123|Lena Fischer|HQ|Say "hi", <b>&|Checked out|2031-07-02 05:00|2031-07-02 06:00|•••• 4821`,
      "李明 🙂|'@SUM(A1)||'0201234567|Lena Fischer|HQ|Meeting|Pending|||",
    ]);
  });

  test('is text in XLSX, beside date cells and under a frozen header', async () => {
    const { sheet, rows } = await xlsxOf(admin);
    expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
    expect(rows).toHaveLength(3);
    expect(rows[0]).toEqual([...HEADINGS, 'ID number']);
    expect(rows[1]).toEqual([
      'Zoë Müller',
      '=1+1',
      'zoe@example.com',
      '+447700900123',
      'Lena Fischer',
      'HQ',
      'Say "hi", <b>&',
      'Checked out',
      new Date('2031-07-02T05:00Z'),
      new Date('2031-07-02T06:00Z'),
      '•••• 4821',
    ]);
    expect(rows[2].slice(0, 4)).toEqual([
      '李明 🙂',
      '@SUM(A1)',
      null,
      '0201234567',
    ]);
  });
});

test('times follow a change of the clocks', async () => {
  const { admin, onSite } = await createOffice(server, {
    timezone: 'America/New_York',
  });
  server.clock.set('2032-03-14T06:50:10Z');
  const { id } = await onSite();
  server.clock.set('2032-03-14T07:10:10Z');
  await admin.call('checkOut', { params: { id } });

  const [, row] = await csvOf(admin);
  expect(row.slice(8)).toEqual(['2032-03-14 01:50', '2032-03-14 03:10']);
});

test('each answer stands under the label that it was given', async () => {
  const { admin, location, addLocation, walkIn } = await createOffice(server);
  const depot = await addLocation('Depot');
  async function ask({ id }, fields) {
    const items = fields.map(field => ({ type: 'text', ...field }));
    const form = await admin.call('saveForm', {
      params: { id },
      body: { items },
    });
    return form.items.map(field => field.id);
  }

  const [plate, rules] = await ask(location, [
    { label: 'Plate' },
    { label: 'Rules', type: 'signature-acknowledge', text: 'No photos' },
    { label: 'Never answered' },
  ]);
  await walkIn({
    answers: { [plate]: 'KT19\nRLM', [rules]: { drawing: 'M1 1L9 9' } },
  });
  const [, laptop, purpose] = await ask(location, [
    { id: plate, label: 'Vehicle' },
    { label: 'Laptop', type: 'checkbox' },
    { label: 'Purpose' },
  ]);
  await walkIn({
    answers: { [plate]: 'Van', [laptop]: true, [purpose]: 'Audit' },
  });
  const [depotPlate] = await ask(depot, [{ label: 'Plate' }]);
  await walkIn({ location_id: depot.id, answers: { [depotPlate]: 'B 123' } });

  const text = await (await download(admin, 'csv')).text();
  expect(text).toContain('"KT19\nRLM"');
  expect(readCsv(text).map(row => row.slice(10))).toEqual([
    ['Plate', 'Vehicle', 'Rules', 'Laptop', 'Purpose (2)'],
    ['KT19\nRLM', '', 'Signed', '', ''],
    ['', 'Van', '', 'Yes', 'Audit'],
    ['B 123', '', '', '', ''],
  ]);
  expect((await csvOf(admin, { location_id: depot.id }))[0]).toEqual([
    ...HEADINGS,
    'Plate',
  ]);
});

test('long, short and purged records keep their order and their own answers', async () => {
  const office = await createOffice(server);
  const { admin, location, walkIn } = office;
  const { items: fields } = await admin.call('saveForm', {
    params: { id: location.id },
    body: {
      items: Array.from({ length: 40 }, (_, at) => ({
        type: 'text',
        label: `Note ${at}`,
      })),
    },
  });
  const expected = [];
  for (const [nth, length] of [2_000, 1, 900, 900, 2_000, 5].entries()) {
    const answer = 'abcdef'[nth].repeat(length);
    const answers = Object.fromEntries(fields.map(({ id }) => [id, answer]));
    await walkIn({ ...named(`Guest ${nth}`), answers });
    await addBareVisits(server, office, 1);
    expected.push([`Guest ${nth}`, answer], ['', '']);
  }

  const read = async filters =>
    (await csvOf(admin, filters)).slice(1).map(row => [row[0], row.at(-1)]);
  expect(await read({})).toEqual(expected);
  expect(await read({ q: 'guest' })).toEqual(expected.filter(([name]) => name));
});

test("the count and the file follow the log's filters, and the export is recorded", async () => {
  const { admin, onSite, walkIn } = await createOffice(server);
  await onSite(named('Anna Berg'));
  await walkIn(named('Hanna Kim'));
  // Both trigrams of "anna", but not the word.
  await onSite(named('Ann Donna'));

  for (const [query, names] of [
    [{ q: 'anna' }, ['Anna Berg', 'Hanna Kim']],
    [{ status: 'pending' }, ['Hanna Kim']],
    [{ from: '2020-01-01', to: '2020-01-31' }, []],
  ] as const) {
    const rows = await csvOf(admin, query);
    expect(rows.map(([name]) => name)).toEqual(['Visitor name', ...names]);
    expect(await admin.call('countExport', { query })).toEqual({
      count: names.length,
    });
  }
  const recorded = await server.ctx.db
    .selectFrom('audit_entries')
    .select('subject')
    .where('actor_id', '=', admin.id)
    .where('action', '=', 'visits_exported')
    .orderBy('seq')
    .execute();
  expect(recorded.map(entry => entry.subject.count)).toEqual([2, 1, 0]);
});

test('50,000 rows are exported whole, and 50,001 are refused with the count', async () => {
  const office = await createOffice(server);
  await addBareVisits(server, office, EXPORT_ROW_LIMIT);
  expect(await csvOf(office.admin)).toHaveLength(1 + 50_000);

  await office.walkIn();
  expect(
    await office.admin.refusal('exportVisits', { query: { format: 'xlsx' } }),
  ).toMatchObject({
    status: 413,
    code: 'export_too_large',
    values: { count: 50_001 },
  });
}, 90_000);
