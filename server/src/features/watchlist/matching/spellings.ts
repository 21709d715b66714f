import { fold } from '@anteroom/contract';

/** A name as words without case, accents or punctuation. Their order means nothing. */
export type Spelling = string[];

// Apostrophes, invisible characters, and the vowel points that Hebrew and Arabic may leave out.
const SILENT = /['`\p{Cf}ʻـ]|[\u05b0-\u05bd]|[\u064b-\u065f]/gu;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
// The space in "O Hara" and in "李 明".
const OPTIONAL_SPACE = /(?<=(?:^|\s)[odl])\s|(?<=\p{sc=Han})\s(?=\p{sc=Han})/gu;
const SUFFIX = /^(jr|sr|ii|iii|iv)$/;

// Folding would turn an acute accent typed for an apostrophe into a space.
const plain = (name: string) =>
  fold(name.replaceAll('´', '')).replace(SILENT, '');

const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** Given names first, each part as its words: "Smith-Jones, Ann" is [ann], [smith, jones]. */
function partsOf(text: string) {
  const [family = '', ...given] = text.split(',');
  return [...given, family]
    .flatMap(side => side.split(/\s/))
    .map(wordsOf)
    .filter(part => part.length > 0);
}

/** Punctuation may have been typed as a space or left out, so a name is read both ways. */
function readingsOf(name: string) {
  const text = plain(name);
  const closedUp = partsOf(text.replace(OPTIONAL_SPACE, ''));
  return [partsOf(text), closedUp.map(part => [part.join('')])];
}

const distinct = (spellings: Spelling[]) =>
  [...new Map(spellings.map(words => [words.join(), words])).values()].filter(
    words => words.length > 0,
  );

export const spellingsOf = (name: string) =>
  distinct(readingsOf(name).map(parts => parts.flat()));

/** A listed name also stands for itself less any one middle name. */
export const listedSpellingsOf = (name: string) =>
  distinct(
    readingsOf(name).flatMap(parts => {
      const middles = parts
        .filter(part => !SUFFIX.test(part.join()))
        .slice(1, -1);
      return [undefined, ...middles].map(omitted =>
        parts.filter(part => part !== omitted).flat(),
      );
    }),
  );

export const plainIdNumber = (idNumber: string) =>
  wordsOf(plain(idNumber)).join('');
