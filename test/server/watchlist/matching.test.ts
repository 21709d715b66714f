import type { Listing, VisitorDetails } from '@anteroom/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Matcher } from '../../../server/src/features/watchlist/matching/matcher';

function groundsOf(listed: Partial<Listing>, visitor: Partial<VisitorDetails>) {
  const matcher = new Matcher();
  matcher.add({ full_name: 'Listed Person', aliases: [], ...listed });
  return matcher
    .find({ full_name: 'Someone Else', ...visitor })
    .map(match => match.ground);
}

const matches = (listed: string, typed: string) =>
  groundsOf({ full_name: listed }, { full_name: typed }).length > 0;

test.each([
  ['Smith-Jones, Ann', 'ann smith jones'],
  ['ann smith jones', 'Smith-Jones, Ann'],
  ['Ann Smith-Jones', 'ANN SMITHJONES'],
  ['José Müller', 'MULLER jose'],
  ['Łukasz Søn', 'Lukasz Son'],
  ["Sean O'Hara", 'Sean O’Hara'],
  ["Sean O'Hara", 'Sean Ohara'],
  ["Sean O'Hara", 'Sean O Hara'],
  ['Sean O Hara', 'Sean O´Hara'],
  ['Ann Lee', 'Dr. Ann Marie Lee'],
  ['Ann Lee', 'A\u200bnn Lee'],
  ['Ann Marie Lee', 'Ann Lee'],
  ['Ann Marie Lee', 'Ann M. Lee'],
  ['Lee, Ann Marie', 'Ann Lee'],
  ['John Smith, Jr.', 'John Smith Jr'],
  ['Ann Miller', 'Ann Millner'],
  ['Ann Miller', 'Ann Miler'],
  ['Ann Miller', 'Ann Niller'],
  ['Ann Miller', 'Ann Millre'],
  ['Viktor Lee', 'Victor Lee'],
  ['Sukarno', 'sukarmo'],
  ['李明', '李 明'],
  ['李 明', '李明'],
  ['محمد علي', 'مُحَمَّد علي'],
  ['राहुल शर्मा', 'शर्मा, राहुल'],
])('%s matches %s', (listed, typed) => {
  expect(matches(listed, typed)).toBe(true);
});

test.each([
  ['Ann Lee', 'Joanna Leeson'],
  ['Ann Lee', 'Ann'],
  ['Ann Lee', 'Anne Lee'],
  ['Ann Smith', 'Ann Smyth'],
  ['Ann Smith', 'Ann Smithe'],
  ['Ann Hara', "Ann O'Hara"],
  ['Ann Marie Lee', 'Marie Lee'],
  ['Smith-Jones, Ann', 'Ann Jones'],
  ['Smith-Jones, Ann', 'Ann Smith'],
  ['John Smith Jr', 'John Brown Jr'],
  ['Ann Miller', 'Ann Mallor'],
  ['Ann Miller', 'Ann Millerson'],
  ['Viktor Miller', 'Victor Muller'],
  ['Hassan Hassan', 'Hassan Ali'],
  ['李明', '李明华'],
  ['राम', 'रमा'],
  ['Ann Lee', '...'],
])('%s does not match %s', (listed, typed) => {
  expect(matches(listed, typed)).toBe(false);
});

test('an alias, an e-mail address or an ID number is enough', () => {
  const listed = {
    aliases: ['Vic Marsh'],
    email: 'vic@example.com',
    id_number: 'x99-104 821',
  };
  expect(groundsOf(listed, { full_name: 'Marsh Vic' })).toEqual(['full_name']);
  expect(groundsOf(listed, { email: listed.email })).toEqual(['email']);
  expect(groundsOf(listed, { id_number: 'X99104821' })).toEqual(['id_number']);
  expect(groundsOf(listed, { id_number: 'X99104822' })).toEqual([]);
  expect(groundsOf({ email: null }, { email: null })).toEqual([]);
});

test('a word matches just what one slip can make of it, from six letters on', () => {
  const letters = [...'ab'];
  const slipsOf = (word: string) =>
    [...word, ''].flatMap((letter, at) => {
      const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
      return [
        head + tail,
        head + tail.slice(0, 1) + letter + tail.slice(1),
        ...letters.map(other => head + other + tail),
        ...letters.map(other => head + other + letter + tail),
      ];
    });
  const words = fc.string({
    unit: fc.constantFrom(...letters),
    minLength: 5,
    maxLength: 7,
  });
  fc.assert(
    fc.property(words, words, (listed, typed) => {
      const allowed = [listed, ...(listed.length < 6 ? [] : slipsOf(listed))];
      expect(matches(listed, typed)).toBe(allowed.includes(typed));
    }),
    { seed: 9, numRuns: 2_000 },
  );
});
