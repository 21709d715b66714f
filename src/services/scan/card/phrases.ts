import { fold, wordsOf } from '../text/fold';
import type { Line } from '../text/layout';
import { isParticle } from '../text/name-case';
import { withoutInternet } from './internet';
import { withoutPhones } from './phone';
import { kindOf, type WordKind } from './vocabulary';

export interface Word {
  text: string;
  /** The folded text. */
  key: string;
  kind?: WordKind;
}

/** A run of words in one line, between separators and contact details. */
export interface Phrase {
  line: Line;
  words: Word[];
  isAddress: boolean;
}

const SEPARATOR = /[|•·■●»«©®]| [-/~=_]+ | {3,}/;
// Two legal forms have spaces in them.
const WORD = /Sp\. ?z ?[o0]\. ?[o0]\.?|S\.?A\.? de C\.?V\.?|\S+/gi;
const POSTCODE =
  /\b\d{5,6}\b|\b\d{3}[ -]\d{3,4}\b|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b/;

export const hasKind = (words: Word[], ...kinds: WordKind[]) =>
  words.some(word => word.kind && kinds.includes(word.kind));

export const textOf = (words: Word[]) => words.map(word => word.text).join(' ');

export const keyOf = (words: Word[]) => words.map(word => word.key).join('');

/** What a logo, an icon or the card's edge leaves behind when it is read as text. */
export const isSpeck = ({ text, key, kind }: Word) =>
  text !== '&' &&
  (key.length === 0 ||
    (/[\]{}\\=~<>*%£$§]|^[^(]*\)/.test(text) && key.length < 5) ||
    (key.length <= 2 &&
      kind !== 'legal' &&
      !/^(?:St\.|Al|El|L[ae]|D[eu])$/.test(text) &&
      !/^\p{Lu}[\p{Lu}\d.&]*,?$|\p{Lo}/u.test(text)));

const closeLetterSpacing = (text: string) =>
  text.replace(
    /(^| )((?:\p{Lu} ){3,}\p{Lu})(?= |$)/gu,
    (_, before: string, spaced: string) => before + spaced.replace(/ /g, ''),
  );

/** A large first letter is often read apart from its word. */
const rejoinCapitals = (text: string) =>
  text.replace(
    /(^| )([B-HJ-Z]) ([a-z]{3,})\b/g,
    (all, before: string, first: string, rest: string) =>
      kindOf(rest) || isParticle(rest) ? all : before + first + rest,
  );

/** "Dr.K.Rao" is three words, and "M.Tech" one. */
const splitAtDots = (text: string) =>
  kindOf(fold(text))
    ? [text]
    : wordsOf(
        text
          .replace(/\.(?=\p{L}{3})|,(?=\p{L})/gu, '$& ')
          .replace(/(\p{L}{2}\.)(?=\p{Lu})/gu, '$1 '),
      );

function toWord(text: string): Word {
  const key = fold(text);
  const parts = text.split(/[-/]/);
  const kind =
    kindOf(key) ??
    (parts.length > 1 && parts.some(part => kindOf(fold(part)) === 'job')
      ? 'job'
      : undefined);
  return { text, key, kind };
}

function isAddress(words: Word[], line: Line): boolean {
  const text = textOf(words);
  const signs = words.filter(word => hasKind([word], 'street', 'place')).length;
  const commas = text.split(',').length - 1;
  return (
    (signs > 0 &&
      (/\d/.test(text) ||
        (commas > 0 && signs + commas > 2) ||
        /,$/.test(line.text))) ||
    POSTCODE.test(text)
  );
}

/** Two columns read as one line: "Ann Reyes 1924 Mill Road". */
function splitBeforeAddress(words: Word[]): Word[][] {
  const start = words.findIndex(word => /^\d{2,5}$/.test(word.text));
  const [before, address] = [words.slice(0, start), words.slice(start)];
  const isTwoColumns =
    start >= 2 &&
    hasKind(address.slice(2), 'street') &&
    !hasKind(before, 'street') &&
    !/[,\d]/.test(textOf(before));
  return isTwoColumns ? [before, address] : [words];
}

export function phrasesOf(line: Line): Phrase[] {
  return rejoinCapitals(
    closeLetterSpacing(withoutPhones(withoutInternet(line.text))),
  )
    .split(SEPARATOR)
    .map(text => (text.match(WORD) ?? []).flatMap(splitAtDots).map(toWord))
    .flatMap(splitBeforeAddress)
    .filter(words => words.some(word => word.key))
    .map(words => ({ line, words, isAddress: isAddress(words, line) }));
}
