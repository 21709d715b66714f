import { readGuestList } from '@anteroom/contract';
import { expect, test } from 'vitest';

const mei = 'Mei Tanaka | mei@kestrel.example';
const amara = 'Amara Okafor | amara@brightwater.example';

test.each([
  [
    'typed lines',
    'Mei Tanaka, mei@kestrel.example\n\nAmara Okafor amara@brightwater.example',
    [mei, amara],
  ],
  [
    'a company and a phone',
    'Mei Tanaka, MEI@kestrel.example, "Kestrel, Inc.", +44 7700 900123',
    [`${mei} | Kestrel, Inc. | +447700900123`],
  ],
  ['an address in brackets', 'Mei Tanaka (mei@kestrel.example)', [mei]],
  [
    'a To line with commas',
    'To: Mei Tanaka <mei@kestrel.example>, "Okafor, Amara" <amara@brightwater.example>,',
    [mei, amara],
  ],
  [
    'a To line with semicolons',
    "Tanaka, Mei <mei@kestrel.example>; 'Amara Okafor' <amara@brightwater.example>",
    [mei, amara],
  ],
  [
    'a To line with a guest to each line',
    'Mei Tanaka <mei@kestrel.example>,\nAmara Okafor <amara@brightwater.example>',
    [mei, amara],
  ],
  [
    'bare addresses',
    "jo.berg@fjord.example sean.o'neill@fjord.example",
    [
      'Jo Berg | jo.berg@fjord.example',
      "Sean O'neill | sean.o'neill@fjord.example",
    ],
  ],
  [
    'an address as its own name',
    '"jo@fjord.example" <jo@fjord.example>',
    ['Jo | jo@fjord.example'],
  ],
  [
    'a suffix',
    '"Sam Osei, Jr." <sam@arcus.example>',
    ['Sam Osei, Jr. | sam@arcus.example'],
  ],
  [
    'numbered rows under headings',
    '#\tName\tCompany\tE-Mail\r\n1\tMei Tanaka\tKestrel, Inc.\tmei@kestrel.example\r\n',
    [`${mei} | Kestrel, Inc.`],
  ],
  [
    'first and last names apart',
    'Mei\tTanaka\tmei@kestrel.example\tKestrel Labs',
    [`${mei} | Kestrel Labs`],
  ],
  [
    'the address first',
    'ming@lumen.example\t李明\tLumen',
    ['李明 | ming@lumen.example | Lumen'],
  ],
])('reads %s', (_kind, text, expected) => {
  const { guests, problems } = readGuestList(text);
  expect(problems).toEqual([]);
  expect(
    guests.map(({ full_name, email, company, phone }) =>
      [full_name, email, company, phone].filter(Boolean).join(' | '),
    ),
  ).toEqual(expected);
});

test('whatever gives no guest is reported with its line', () => {
  const { guests, problems } = readGuestList(
    'Ismail Khan\nMei <mei@kestrel.example>; Jonas Berg\n\nAna, ana@verde',
  );
  expect(guests).toHaveLength(1);
  expect(problems).toEqual([
    { line: 1, text: 'Ismail Khan', problem: 'no_address' },
    { line: 2, text: 'Jonas Berg', problem: 'no_address' },
    { line: 4, text: 'Ana, ana@verde', problem: 'invalid_email' },
  ]);
});

test('a guest listed twice counts once, and two may share an address', () => {
  const { guests, repeats } = readGuestList(
    'Zoë Müller, office@arcus.example\nzoe muller, Office@arcus.example\nTomás Rivera, office@arcus.example',
  );
  expect(guests.map(guest => guest.full_name)).toEqual([
    'Zoë Müller',
    'Tomás Rivera',
  ]);
  expect(repeats).toBe(1);
});
