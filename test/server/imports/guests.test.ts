import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import { refusedUpload, upload, workbookOf } from '../../support/uploads';

const server = await startServer();
afterAll(server.stop);

const { host } = await createOffice(server);

const paste = async (text: string) =>
  (await host.call('readGuestText', { body: { text } })).rows;

const ann = {
  full_name: 'Ann Lee',
  email: 'ann.lee@example.org',
  usable: true,
};
const bo = { full_name: 'Bo Berg', email: 'bo.berg@example.org', usable: true };

test.each([
  'Ann Lee <ann.lee@example.org>, "Bo Berg" <Bo.Berg@example.org>',
  "To: 'Ann Lee' <ann.lee@example.org>; Bo Berg\n <bo.berg@example.org>;",
  'ann.lee@example.org, bo.berg@example.org',
  'ann.lee@example.org bo.berg@example.org',
  'ann.lee@example.org\r\nbo.berg@example.org\r\n',
  'Ann Lee ann.lee@example.org\nBo Berg bo.berg@example.org',
  'Ann Lee, ann.lee@example.org\n\nBo Berg, bo.berg@example.org',
  'Ann\tLee\tann.lee@example.org\nBo\tBerg\tbo.berg@example.org',
  'E-mail\tName\nann.lee@example.org\tAnn Lee\nbo.berg@example.org\tBo Berg',
  'Guest,Host email,Guest email\nAnn Lee,h@example.org,ann.lee@example.org\nBo Berg,h@example.org,bo.berg@example.org',
])('the paste %j gives two guests', async text => {
  expect(await paste(text)).toMatchObject([ann, bo]);
});

test('cells without headings are matched by what they hold', async () => {
  expect(
    await paste('Ann Lee\tArcus Ltd\t020 7946 0000\tann.lee@example.org'),
  ).toMatchObject([{ ...ann, company: 'Arcus Ltd', phone: '02079460000' }]);
});

test('a value that reads like a heading drops no one above it', async () => {
  expect(
    await paste('Ann Lee\tann.lee@example.org\tArcus\nBo Berg\t\tOffice'),
  ).toMatchObject([ann, { full_name: 'Bo Berg', usable: false }]);
});

test('a recipient with a bad address is reported, and the others are kept', async () => {
  expect(
    await paste(
      'Lee, Ann <ann.lee@example.org>; Bo Berg <bo@>; Ann <ANN.LEE@example.org>',
    ),
  ).toMatchObject([
    { ...ann, full_name: 'Lee, Ann' },
    { line: 2, usable: false, problems: [{ field: 'email' }] },
    { line: 3, usable: false, problems: [{ problem: 'repeats_line:1' }] },
  ]);
});

test("another visitor product's export gives the visitor, not their host", async () => {
  const file = await workbookOf([
    [
      'Host Email',
      'Visitor First Name',
      'Visitor Last Name',
      'Visitor Email',
      'Company Name',
    ],
    ['host@example.org', 'Ann', 'Lee', ann.email, 'Arcus Ltd'],
  ]);
  expect((await upload(host, 'readGuestFile', file)).rows).toMatchObject([
    { ...ann, company: 'Arcus Ltd' },
  ]);
});

test('1,000 guests are read, and one more is refused', async () => {
  const list = (length: number) =>
    Array.from({ length }, (_, index) => `g${index}@example.org`);
  expect(await paste(list(1_000).join('; '))).toHaveLength(1_000);
  expect(
    await refusedUpload(host, 'readGuestFile', list(1_001).join('\n')),
  ).toMatchObject({
    code: 'list_too_long',
    values: { limit: 1_000 },
  });
});

test('two guests who share an address are both kept', async () => {
  expect(
    await paste('Ann Lee\toffice@example.org\nBo Lee\toffice@example.org'),
  ).toMatchObject([
    { full_name: 'Ann Lee', usable: true },
    { full_name: 'Bo Lee', usable: true },
  ]);
});
