import { setTimeout as pause } from 'node:timers/promises';
import { LIMITS, endpoints } from '@anteroom/contract';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { install, type Installation } from '../../support/installation';
import { invitesOf } from '../../support/invites';
import { healthOf, type ServerProcess } from '../../support/server-process';
import { refusedUpload, workbookOf } from '../../support/uploads';

let site: Installation;
let server: ServerProcess;
let admin;
beforeAll(async () => {
  site = await install('out/releases/sizes');
  await site.setup.halt();
});
beforeEach(async () => {
  if (server?.isRunning()) return;
  server = await site.start({ NODE_OPTIONS: '--max-old-space-size=160' });
  admin = await server.signIn(site.office.admin);
});
afterAll(() => site.remove());

const filled = (piece: string, bytes: number) =>
  piece.repeat((bytes - 1_000) / piece.length);

async function sheetOf(rowsXml: string) {
  const parts = unzipSync(await workbookOf([['E-mail']]));
  parts['xl/worksheets/sheet1.xml'] = strToU8(
    `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  );
  return Buffer.from(zipSync(parts, { level: 1 }));
}

const personRow = (_, at: number) =>
  `<row r="${at + 1}"><c r="A${at + 1}" t="inlineStr"><is><t>p${at}@x.example</t></is></c></row>`;

test.each([
  ['50 MB', 'file_too_large', () => Buffer.alloc(5 * LIMITS.importBytes, 'a')],
  [
    '800,000 addresses',
    'list_too_long',
    () => filled('a@b.example\n', LIMITS.importBytes),
  ],
  [
    'five million rows',
    'list_too_long',
    () => filled('a\n', LIMITS.importBytes),
  ],
  [
    'five million columns',
    'list_too_wide',
    () => `Email,${filled('a,', LIMITS.importBytes)}`,
  ],
  [
    'one endless cell',
    'list_unreadable',
    () => filled('a ', LIMITS.importBytes),
  ],
  [
    '500,000 rows in a workbook',
    'list_too_long',
    () => sheetOf(Array.from({ length: 500_000 }, personRow).join('')),
  ],
])('a file of %s is refused on a small heap', async (_, code, content) => {
  const refusal = await refusedUpload(
    admin,
    'previewStaffImport',
    await content(),
  );
  expect(refusal.code).toBe(code);
  expect(await healthOf(server.url)).toBe(200);
});

test('a file is refused, and not cut short, when its upload pauses at the limit', async () => {
  async function* pieces() {
    yield '--edge\r\nContent-Disposition: form-data; name="file"; filename="list"\r\n\r\n';
    yield 'Name,Email\nAnn Lee,ann@x.example\n'.padEnd(LIMITS.importBytes);
    await pause(500);
    yield '\nBo Chen,bo@x.example\r\n--edge--\r\n';
  }
  const response = await fetch(server.url + endpoints.previewStaffImport.path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
    body: pieces(),
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({ code: 'file_too_large' });
});

test.each([
  ['2 MB', 'at most 1 MB', [{ label: 'a'.repeat(2 * LIMITS.requestBytes) }]],
  ['340,000 empty fields', 'the limit is 20000', Array(340_000).fill({})],
])('a form of %s is refused on a small heap', async (_, limit, items) => {
  const params = { id: site.office.location.id };
  const refusal = await admin.refusal('saveForm', { params, body: { items } });
  expect(refusal.message).toContain(limit);
  expect(await healthOf(server.url)).toBe(200);
});

test('lists and CSV files travel compressed, and one visit or a workbook as it is', async () => {
  const walkIn = () =>
    admin.send('registerWalkIn', { body: site.office.walkInBody() });
  const [one] = await Promise.all(Array.from({ length: 10 }, walkIn));
  const { day } = invitesOf(site.setup, site.office);
  const download = format =>
    admin.send('exportVisits', {
      query: { from: day(-1), to: day(1), format },
    });
  const list = await admin.send('listVisits');
  const csv = await download('csv');

  const encodings = [list, csv, one, await download('xlsx')].map(
    ({ headers }) => headers.get('content-encoding'),
  );
  expect(encodings).toEqual(['gzip', 'gzip', null, null]);
  expect((await list.json()).items).toHaveLength(10);
  expect((await csv.text()).match(/Amara Okafor/g)).toHaveLength(10);
});
