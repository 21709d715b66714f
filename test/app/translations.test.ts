import { errors } from '@anteroom/contract';
import { i18n, setLanguage, wordError, wordProblem } from '../../src/i18n';
import { dateWords } from '../../src/i18n/dates';
import { texts as bn } from '../../src/i18n/locales/bn';
import { texts as en } from '../../src/i18n/locales/en';
import { texts as es } from '../../src/i18n/locales/es';
import { texts as hi } from '../../src/i18n/locales/hi';

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

/** Each key that has words, with the blanks that they fill. "One" may be spelled out. */
const shapeOf = (texts: object) =>
  Object.fromEntries(
    flatten(texts)
      .filter(([, text]) => text.trim())
      .map(([key, text]) => [
        key,
        new Set(
          text
            .match(/(?<={{)\w+/g)
            ?.filter(blank => !(blank === 'count' && key.endsWith('_one'))),
        ),
      ]),
  );

afterEach(() => setLanguage('en'));

test.each(Object.entries({ es, hi, bn }))(
  '%s has every English key, with the same blanks',
  (_language, texts) => {
    expect(shapeOf(texts)).toEqual(shapeOf(en));
  },
);

test('every error code has words', () => {
  const codes = [
    ...Object.keys(errors),
    'offline',
    'timeout',
    'storage_locked',
  ];
  expect(
    codes.filter(code => wordError(code) === wordError('no_such_code')),
  ).toEqual([]);
});

test('no two areas word the same error or problem', () => {
  const codes = flatten(en).flatMap(
    ([key]) => key.match(/^\w+\.((errors|problems)\..+)/)?.[1] ?? [],
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});

test('a problem names its field and its limit, in the chosen language', async () => {
  expect(wordProblem('required', 'Vehicle plate')).toBe(
    'Vehicle plate is required',
  );
  expect(wordProblem('too_long:2000')).toBe('Use at most 2,000 characters');
  await setLanguage('es');
  expect(wordProblem('too_long:200')).toBe('Usa 200 caracteres como máximo');
});

test.each([
  ['2020-01-08T01:30:00Z', '17:30'],
  ['2020-01-07T07:59:00Z', 'Yesterday 23:59'],
  ['2020-01-08T08:00:00Z', 'Tomorrow 00:00'],
  ['2019-12-01T02:00:00Z', '30 Nov 2019 18:00'],
])("%s reads as %s on the location's own day", (at, words) => {
  const now = '2020-01-08T02:00:00Z';
  expect(dateWords('en', i18n.t).when(at, 'America/Los_Angeles', now)).toBe(
    words,
  );
});
