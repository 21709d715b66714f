import { isLowerCase } from '../text/fold';
import { lineAbove, lineBelow } from '../text/layout';
import { best, weigh } from '../text/ranking';
import { nearlyEqual } from '../text/similarity';
import { type Card, prominence, wordsIn } from './card';
import {
  type CompanyName,
  companyNames,
  isGeneric,
  isLink,
} from './company-names';
import { hasKind, keyOf, textOf, type Word } from './phrases';
import { spellsAny } from './spelling';

const LEAST_SCORE = 2;

const INSTITUTION =
  /^(?:universi|institut|college|hospital|hochschule|ministry|academy)/;

/** How well the card's domains, or a mailbox at a shared host, spell these words. */
function internetScore(words: Word[], card: Card, owner: Word[]): number {
  const keys = words
    .filter(word => word.key && !isLink(word))
    .map(word => word.key);
  const key = keyOf(words.filter(word => word.kind !== 'legal'));
  const ownerKeys = owner.map(word => word.key);
  const mailboxes = card.emails
    .filter(
      email =>
        email.domains.length === 0 &&
        spellsAny(ownerKeys, [email.mailbox]) < 0.8,
    )
    .map(email => email.mailbox);
  const initials = keys.map(word => word.charAt(0)).join('');
  const isDomain = card.domains.some(
    domain => domain === key || (key.length > 5 && nearlyEqual(domain, key)),
  );
  const isAbbreviated = card.domains.some(
    domain =>
      domain.length > 2 &&
      initials.length > 2 &&
      (initials.startsWith(domain) || domain.startsWith(initials)),
  );
  const opensDomain = card.domains.some(domain =>
    domain.startsWith(keys.join('').slice(0, 3)),
  );
  return Math.max(
    isDomain || isAbbreviated ? 4.5 : 0,
    (opensDomain ? 4.5 : 2.5) * spellsAny(keys, card.domains),
    3 * spellsAny(keys, mailboxes),
  );
}

function wordingScore(words: Word[]): number {
  const text = textOf(words);
  const last = words[words.length - 1];
  // "AS", "Co" and "SA" are legal forms only at the end of a name.
  const hasLegalForm = words
    .slice(1)
    .some(
      word =>
        word.kind === 'legal' &&
        (word.key.length > 2 || (word === last && !isLowerCase(word.text))),
    );
  const isInstitution = words.some(word => INSTITUTION.test(word.key));
  const lowerCase = words.filter(
    word => isLowerCase(word.text) && !isLink(word) && word.kind !== 'legal',
  ).length;
  return weigh(
    [hasLegalForm, 5],
    [hasKind(words, 'organisation'), hasLegalForm ? 0.5 : 3],
    [isInstitution, 1],
    [
      /^(?:city|county|town|borough|state|port|embassy|consulate) of ./i.test(
        text,
      ),
      3,
    ],
    [
      !hasLegalForm &&
        !hasKind(words, 'organisation') &&
        !words[0]?.kind &&
        hasKind(words, 'trade') &&
        words.length <= 3,
      1.5,
    ],
    [
      isGeneric(words) && !(isInstitution && words.length > 2),
      words.length === 1 || hasLegalForm ? -4 : -2,
    ],
    [hasKind(words, 'job', 'degree', 'honorific'), hasLegalForm ? -1.5 : -5],
    [hasKind(words, 'unit'), -3],
    [hasKind(words, 'label'), hasLegalForm ? -2 : -4],
    [words.some(word => word.kind === 'prose' && word.key.length > 1), -2],
    [
      /^\(?an? [a-z]{2}|\b(?:subsidiary|member|unit|division|part) of|certified|group company/i.test(
        text,
      ),
      -5,
    ],
    [text.startsWith('('), -3],
    [isLink(last) || (isLink(words[0]) && words[0]?.key !== 'the'), -3],
    [lowerCase > 1 && lowerCase < words.length, -2],
    [words.length > 7, -1],
    [words.every(word => hasKind([word], 'place', 'street')), -4],
    [keyOf(words).length < 3, -2],
    [/'s /.test(text), 1],
    [/[^\p{L}\p{M}\d &.,'()+/!-]/u.test(text), -1.5],
  );
}

function placeScore(
  { words, phrase, lastLine, cohesion }: CompanyName,
  card: Card,
  owner: Word[],
): number {
  const above = wordsIn(card, lineAbove(card.lines, phrase.line));
  const below = lineBelow(card.lines, lastLine);
  const [first] = words;
  const isRepeated =
    first &&
    !first.kind &&
    first.key.length > 3 &&
    card.phrases.some(
      other =>
        other.line !== phrase.line &&
        !other.isAddress &&
        other.words.some(
          word => word.key === first.key && !owner.includes(word),
        ),
    );
  const isWholeLine =
    words.length >= wordsIn(card, phrase.line).length &&
    phrase.line.text.length <= textOf(words).length + 2;
  const isPlainName =
    isWholeLine &&
    owner.length > 0 &&
    /^(?:\p{Lu}[\p{L}'-]{2,}(?: & | |$)){1,4}$/u.test(textOf(words)) &&
    keyOf(words).length > 4;
  return (
    cohesion +
    prominence(phrase.line) +
    weigh(
      [
        phrase.isAddress,
        hasKind(words, 'legal', 'organisation') &&
        !hasKind(words, 'street') &&
        !/\d/.test(textOf(words))
          ? -2
          : -5,
      ],
      [isRepeated, 1],
      // A postal address opens with the company.
      [
        isPlainName &&
          !hasKind(words, 'street') &&
          card.phrases.some(
            other =>
              other.line === below &&
              other.isAddress &&
              /^\d/.test(textOf(other.words)),
          ),
        1,
      ],
      [
        isPlainName &&
          !hasKind(words, 'legal', 'organisation') &&
          (phrase.line.size > 1.15 ||
            hasKind(above, 'job') ||
            phrase.line === card.lines[0]),
        card.domains.length > 0 ? 1.5 : 2.3,
      ],
      // The line under a name is its job title, even in words that are not known here.
      [
        above.some(word => owner.includes(word)) &&
          !hasKind(words, 'legal', 'organisation'),
        -1,
      ],
    )
  );
}

const toText = (words: Word[]) =>
  textOf(words)
    .replace(/^[^\p{L}\d]+|[^\p{L}\p{M}\d.)!+]+$/gu, '')
    .replace(/\bItd\b/, 'ltd')
    .replace(/z [o0]\. ?[o0]/, 'z o.o');

/** The organisation with the most evidence, among the words that are not the owner's name. */
export function findCompany(
  card: Card,
  owner: Word[],
): { name: string; score: number } | undefined {
  const candidates = companyNames(card, owner).map(name => ({
    name: toText(name.words),
    score:
      wordingScore(name.words) +
      internetScore(name.words, card, owner) +
      placeScore(name, card, owner),
  }));
  return best(candidates, LEAST_SCORE);
}
