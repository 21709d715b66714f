import { expect, test } from 'vitest';
import { readLines } from './read';

const NAMES = 'P<NORHALVORSEN<<INGRID<SOFIE<<<<<<<<<<<<<<<<';
const DATA = 'FH48291732NOR8408129F3204153<<<<<<<<<<<<<<06';
const INGRID = {
  details: { full_name: 'Ingrid Sofie Halvorsen', id_number: 'FH4829173' },
  expiresOn: '2032-04-15',
};

test.each([
  [
    'look-alikes',
    [
      'P<N0RHALV0R5EN<<1NGRID<S0FIE<<<<<<<<<<<<<<<<',
      'FH4B29I73ZN0R84O8I29F32O4IS3<<<<<<<<<<<<<<O6',
    ],
  ],
  [
    'K for the filler',
    [
      'PKNORHALVORSEN<KINGRID<SOFIE<KKKLKKLLKKKKK',
      'FH48291732NOR8408129F3204153KKKKKKKKKKKKKK06',
    ],
  ],
  [
    'spaces, lower case and lost filler',
    [
      'p<nor halvorsen « ingrid<sofie<<<',
      'FH4829173 2 NOR 8408129 F 3204153<<06',
    ],
  ],
  [
    'other text around it',
    [
      'KINGDOM OF NORWAY',
      'Signature of bearer',
      `| ${NAMES}`,
      '-',
      DATA,
      'Page 2',
    ],
  ],
  ['both rows in one line', [`${NAMES} ${DATA}`]],
  ['a lost first character', [NAMES.slice(1), DATA]],
  ['specks before the rows', [`4 ${NAMES}`, `e ${DATA}`]],
])('reads a passport with %s', (_, lines) => {
  expect(readLines(...lines)).toEqual(INGRID);
});

test('leaves out a number that fails its check digit', () => {
  expect(readLines(NAMES, DATA.replace('4829', '4839')).details).toEqual({
    full_name: 'Ingrid Sofie Halvorsen',
  });
});

test.each(['F220415', 'F320465'])(
  'leaves out only the expiry date when it is misread as %s',
  misread => {
    expect(readLines(NAMES, DATA.replace('F320415', misread))).toEqual({
      details: INGRID.details,
    });
  },
);

test.each([
  ['LEE<<ERIK', 'Erik Lee'],
  ['KIRK<<LEE', 'Lee Kirk'],
  ['MIKKELSEN<<KJELL', 'Kjell Mikkelsen'],
  ['HALL<<ELLE', 'Elle Hall'],
  ['SUKARNI', 'Sukarni'],
])('keeps the letters of %s that look like filler', (names, name) => {
  expect(
    readLines(`P<NOR${names}`.padEnd(44, '<'), DATA).details.full_name,
  ).toBe(name);
});

test('reads a number that runs on past nine characters', () => {
  expect(
    readLines(
      'IDBEL592481736<0414<<<<<<<<<<<',
      '8805212M3005213BEL880521123458',
      'PEETERS<<WOUT<<<<<<<<<<<<<<<<<',
    ).details,
  ).toEqual({
    full_name: 'Wout Peeters',
    id_number: '592481736041',
  });
});

test('reads the French card that has its given names in the second row', () => {
  expect(
    readLines(
      'IDFRACHARPENTIER<<<<<<<<<<<<<<692012',
      '1406692048172MAELYS<<GAELLE9007138F2',
    ).details,
  ).toEqual({
    full_name: 'Maelys Gaelle Charpentier',
    id_number: '140669204817',
  });
});

test('reads a Swiss driving licence', () => {
  expect(
    readLines(
      'KLM482D<<',
      'FACHE004829173002<<840812<<<<<',
      'AMSTUTZ<<REGULA<<<<<<<<<<<<<<<',
    ).details,
  ).toEqual({
    full_name: 'Regula Amstutz',
    id_number: '004829173002',
  });
});

test('restores a first letter that was read as a digit', () => {
  expect(
    readLines(NAMES, '74829175<1IND9203170F3301096<<<<<<<<<<<<<<04').details
      .id_number,
  ).toBe('Z4829175');
});
