import { LIMITS } from '@anteroom/contract';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import {
  csvOf,
  refusedUpload,
  upload,
  workbookOf,
  type FileContent,
} from '../../support/uploads';

const server = await startServer();
afterAll(server.stop);

const { admin } = await createOffice(server);

const PEOPLE: [string, string, string][] = [
  ['Chloé Bäcker', 'chloe.baecker@example.org', '+4917612345678'],
  ["André D'Souza", 'andre.dsouza@example.org', '0113496000'],
  ['Mónica Peña', 'm.pena@example.org', '+34612345678'],
  ['Suharti', 'suharti@example.org', ''],
];
const HEADINGS = ['Full name', 'Email', 'Phone'];
const TABLE = [HEADINGS, ...PEOPLE];
const reshaped = (
  headings: string[],
  cellsOf: (...person: [string, string, string]) => string[],
) => [headings, ...PEOPLE.map(person => cellsOf(...person))];
const halves = (name: string) => [...name.split(' '), ''].slice(0, 2);

const FILES: Record<string, FileContent> = {
  'a clean file': csvOf(TABLE),
  "a directory's export": csvOf(
    reshaped(['cn', 'telephoneNumber', 'mail'], (name, email, phone) => [
      name,
      phone,
      email,
    ]),
  ),
  'semicolons, a byte order mark and padded headings': `\ufeff${csvOf([['" NAME "', '" E-Mail "', 'Phone number'], ...PEOPLE], ';', '\r\n')}`,
  "Excel's Unicode text": iconv.encode(csvOf(TABLE, '\t', '\r\n'), 'utf16le', {
    addBOM: true,
  }),
  'Windows-1252': iconv.encode(csvOf(TABLE, ',', '\r\n'), 'windows-1252'),
  "an old Mac's line ends": csvOf(TABLE, ',', '\r'),
  'a sep= line': `sep=;\n${csvOf(TABLE, ';')}`,
  'split names': csvOf(
    reshaped(
      ['email', 'first_name', 'last_name', 'company', 'mobile_phone'],
      (name, email, phone) => [email, ...halves(name), 'Example Ltd', phone],
    ),
  ),
  'Name beside Surname': csvOf(
    reshaped(['Name', 'Surname', 'Email', 'Phone'], (name, ...rest) => [
      ...halves(name),
      ...rest,
    ]),
  ),
  "a manager's details first": csvOf(
    reshaped(
      [
        'Manager name',
        'Manager email',
        'Employee Name',
        'Work Email',
        'Work Phone',
      ],
      (...person) => ['Big Boss', 'boss@example.org', ...person],
    ),
  ),
  'a title, gaps and untidy cells': `"Staff, March",,\n,,\n${csvOf(
    reshaped(HEADINGS, (name, email, phone) => [
      `" ${name} "`,
      `${email.toUpperCase()} `,
      phone.replace(/\d{3}/g, '$& '),
    ]),
    ',',
    '\n,,\n',
  )}`,
  'phones guarded against a spreadsheet': csvOf(
    reshaped(HEADINGS, (name, email, phone) => [name, email, `="${phone}"`]),
  ),
  'headings repeated on each page': csvOf([
    ...TABLE.slice(0, 3),
    HEADINGS,
    ...TABLE.slice(3),
  ]),
  'a workbook with a title': await workbookOf([['Staff'], [], ...TABLE]),
  'a workbook with a cover sheet, formulas and links': await workbookOf(
    [['Exported from HR']],
    [
      HEADINGS,
      ...PEOPLE.map(([name, email, phone]) => [
        { formula: 'TRIM(Z1)', result: name },
        { text: email, hyperlink: `mailto:${email}` },
        phone,
      ]),
    ],
  ),
};

const preview = (content: FileContent, columns?: string) =>
  upload(admin, 'previewStaffImport', content, { columns });

test.each(Object.entries(FILES))(
  '%s gives the same four hosts',
  async (_kind, content) => {
    expect((await preview(content)).rows).toMatchObject(
      PEOPLE.map(([full_name, email, phone]) => ({
        full_name,
        email,
        phone: phone || null,
        role: 'host',
        problems: [],
      })),
    );
  },
);

test('each problem is reported with its line', async () => {
  const { rows } = await preview(`Full name,Email,Role,Phone
Chloé Bäcker,chloe@example.org,Receptionist

André D'Souza,andre@,host
Chloé Bäcker,CHLOE@example.org,host
,m.pena@example.org,
Suharti,suharti@example.org,Systems administrator,4.91761E+12`);

  expect(rows).toMatchObject([
    { line: 2, outcome: 'add', role: 'receptionist', problems: [] },
    {
      line: 4,
      outcome: 'skip',
      problems: [{ problem: 'invalid_email', value: 'andre@' }],
    },
    { line: 5, outcome: 'skip', problems: [{ problem: 'repeats_line:2' }] },
    {
      line: 6,
      outcome: 'skip',
      problems: [{ field: 'full_name', problem: 'required' }],
    },
    {
      line: 7,
      outcome: 'add',
      role: 'host',
      phone: null,
      problems: [{ problem: 'invalid_phone' }],
    },
  ]);
});

test('an unknown heading is not guessed, and the user can match it', async () => {
  const file =
    'Name,Assistant email,Login\nAnn Lee,pa@example.org,ann@example.org';
  expect(await preview(file)).toMatchObject({
    columns: [
      { key: 'full_name' },
      { key: null },
      { heading: 'Login', example: 'ann@example.org', key: null },
    ],
    rows: [{ outcome: 'skip' }],
  });
  expect((await preview(file, 'full_name,,email')).rows).toMatchObject([
    { email: 'ann@example.org', outcome: 'add' },
  ]);
});

const peopleFile = (length: number) =>
  csvOf([
    HEADINGS,
    ...Array.from({ length }, (_, index) => ['P', `p${index}@example.org`]),
  ]);

test('a file of exactly 20,000 people is read whole', async () => {
  expect((await preview(peopleFile(20_000))).rows).toHaveLength(20_000);
});

test('the one accent of a Windows file is read, however late it comes', async () => {
  const text = `${peopleFile(15_000)}José Muñoz,jose@example.org`;
  const { rows } = await preview(Buffer.from(text, 'latin1'));
  expect(rows.at(-1)).toMatchObject({ full_name: 'José Muñoz' });
});

const swollenWorkbook = async () =>
  Buffer.from(
    zipSync(
      {
        ...unzipSync(await workbookOf(TABLE)),
        'xl/sharedStrings.xml': Buffer.alloc(5 * LIMITS.importBytes, ' '),
      },
      { level: 1 },
    ),
  );

function workbookWithStrayCell() {
  const rows = [...TABLE];
  rows[99_999] = [...Array<string>(99).fill(''), 'stray'];
  return workbookOf(rows);
}

test.each<[string, () => FileContent | Promise<FileContent>, object]>([
  ['an empty file', () => '', { code: 'list_empty' }],
  ['headings alone', () => csvOf([HEADINGS]), { code: 'list_empty' }],
  [
    'a quote left open',
    () => 'Name,Email\nAnn,a@example.org\n"Bob,b@example.org\nCy,c@example.org',
    { code: 'list_bad_quote', values: { line: 3 } },
  ],
  [
    'an old XLS file',
    () => Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(504)}`, 'hex'),
    { code: 'list_unreadable' },
  ],
  [
    'half a workbook',
    async () => (await workbookOf(TABLE)).subarray(0, 2_000),
    { code: 'list_unreadable' },
  ],
  [
    '20,001 people',
    () => peopleFile(20_001),
    { status: 413, code: 'list_too_long', values: { limit: 20_000 } },
  ],
  ['50,000 people', () => peopleFile(50_000), { code: 'list_too_long' }],
  [
    'a byte over 10 MB',
    () => Buffer.alloc(LIMITS.importBytes + 1, 'a'),
    { status: 413, code: 'file_too_large' },
  ],
  [
    'a small workbook that unpacks huge',
    swollenWorkbook,
    { status: 413, code: 'workbook_too_large' },
  ],
  [
    'a workbook that spans ten million cells',
    workbookWithStrayCell,
    { code: 'workbook_too_large' },
  ],
])('%s is refused with its cause', async (_kind, content, refusal) => {
  expect(
    await refusedUpload(admin, 'previewStaffImport', await content()),
  ).toMatchObject(refusal);
});

test('a request with no file says so', async () => {
  expect((await admin.refusal('previewStaffImport')).fields).toEqual({
    file: 'required',
  });
});
