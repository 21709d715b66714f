import { searchWords, type VisitorDetails } from '@anteroom/contract';
import type { Cipher } from '../../platform/crypto';

const TRIGRAM = 3;
const LETTER = /[\p{L}\p{M}\p{N}]/u;
const UNSPACED_SCRIPT =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}]/u;

const joins = (character = ' ') =>
  LETTER.test(character) && !UNSPACED_SCRIPT.test(character);

/** One and two characters from wherever a word may begin: also around punctuation, and anywhere in a script without spaces. */
const startsOf = (word: string) =>
  [...word].flatMap((character, at, all) =>
    joins(all[at - 1]) && joins(character)
      ? []
      : [character, character + (all[at + 1] ?? '')],
  );

function trigramsOf(word: string) {
  const characters = [...word];
  return characters
    .slice(TRIGRAM - 1)
    .map((_, at) => characters.slice(at, at + TRIGRAM).join(''));
}

const isShort = (word: string) => [...word].length < TRIGRAM;

const hashes = (cipher: Cipher, fragments: string[]) =>
  [...new Set(fragments)]
    .map(fragment => cipher.hash('search', fragment).readInt32BE())
    // In the order of the text, they would show which fragment follows which.
    .sort((a, b) => a - b);

type Contact = Pick<VisitorDetails, 'email' | 'phone'>;

// The shortest number that is accepted, and so the part that is the same with or without a country code.
const PHONE_END = 7;

const contactFragments = ({ email, phone }: Contact) =>
  [email, phone?.slice(-PHONE_END)].flatMap(fragment => fragment || []);

/** What the blind index holds of every visitor with this e-mail address or phone number. */
export const termsOfContact = (cipher: Cipher, contact: Contact) =>
  hashes(cipher, contactFragments(contact));

/** The blind index of a visitor: keyed hashes of the trigrams and word starts of their name and company, and of their contact details. */
export const searchTermsOf = (cipher: Cipher, visitor: VisitorDetails) =>
  hashes(cipher, [
    ...searchWords(`${visitor.full_name} ${visitor.company ?? ''}`).flatMap(
      word => [...startsOf(word), ...trigramsOf(word)],
    ),
    ...contactFragments(visitor),
  ]);

/** What the blind index holds of every visitor whom this word of a query matches, and of a few more. */
export const termsToFind = (cipher: Cipher, sought: string) =>
  hashes(cipher, isShort(sought) ? [sought] : trigramsOf(sought));

/** Whether a word of a query matches one of these folded words: any part of it, or with one or two letters its start. */
export const matchesWord = (sought: string, words: string[]) =>
  words.some(
    word =>
      word.includes(sought) &&
      (!isShort(sought) || startsOf(word).includes(sought)),
  );
