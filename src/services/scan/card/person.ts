import { isCapitals, isLowerCase } from '../text/fold';
import { gapBetween, lineAbove, lineBelow } from '../text/layout';
import { givenNameFirst, isParticle } from '../text/name-case';
import { best, weigh } from '../text/ranking';
import { type Card, prominence, wordsIn } from './card';
import { canBeInName, isInitials, nameShapeScore } from './name-shape';
import {
  hasKind,
  isSpeck,
  keyOf,
  type Phrase,
  textOf,
  type Word,
} from './phrases';
import { spellsAny } from './spelling';

const MAX_WORDS = 6;
const LEAST_SCORE = 1.5;

export interface Person {
  name: string;
  words: Word[];
  score: number;
}

const isDegree = (word: Word) =>
  word.kind === 'degree' ||
  /^\(?(?:[BM]\.?[AEDS]|P\.?E|J\.?D|D\.?O)\b[.,)]*$/.test(word.text);

/** Whether the words before a run leave it standing as a name. */
function openingScore(before: Word[], first: Word): number {
  const last = before[before.length - 1];
  if (!last) {
    return 0;
  }
  if (
    last.kind === 'honorific' ||
    (last.key === 'name' && before.length <= 2)
  ) {
    return 3;
  }
  if (
    before.every(word => isSpeck(word) || !canBeInName(word)) &&
    !hasKind(before, 'link', 'prose', 'trade', 'organisation', 'unit', 'label')
  ) {
    return /^\p{Lu}\p{Ll}$/u.test(last.text) ? -1.2 : -0.4;
  }
  if (
    isLowerCase(last.text) &&
    !last.kind &&
    !isParticle(last.key) &&
    !isLowerCase(first.text)
  ) {
    return -1;
  }
  return /[,:]$/.test(last.text) ||
    last.kind === 'place' ||
    (isCapitals(last.text) && !isCapitals(first.text) && !isInitials(last))
    ? -1.5
    : -3.5;
}

/** Whether the words after a run leave it standing as a name. */
function closingScore(words: Word[], after: Word[], card: Card): number {
  const [next] = after;
  if (!next) {
    return 0;
  }
  const endsClause = textOf(words).endsWith(',') || next.text.startsWith('(');
  if (next.kind === 'degree' || (endsClause && isDegree(next))) {
    return 2.5;
  }
  if (
    hasKind(after, 'job') &&
    (endsClause || next.kind || !canBeInName(next))
  ) {
    return words.length > 1 ? 0.5 : -3;
  }
  if (
    hasKind(after.slice(0, endsClause ? 1 : 2), 'legal', 'organisation') ||
    hasKind([next], 'trade', 'unit', 'street') ||
    next.text === '&'
  ) {
    return next.key === 'the' ? -1 : -5;
  }
  if (after.every(isSpeck)) {
    return /^\p{Lu}\p{Ll}$/u.test(next.text) ? -1.7 : -0.4;
  }
  const startsAnother =
    /\p{Lo}/u.test(next.text) !== /\p{Lo}/u.test(textOf(words)) ||
    !canBeInName(next) ||
    isLowerCase(next.text) ||
    (card.domains.includes(next.key) && !words.slice(-1).some(isInitials));
  return words.length > 1 &&
    (endsClause || startsAnother) &&
    !isParticle(next.key)
    ? -1
    : -3.5;
}

/** What a line's size and neighbours say, whichever of its words are the name. */
function placeScore(phrase: Phrase, card: Card): number {
  const below = wordsIn(card, lineBelow(card.lines, phrase.line));
  const beside = wordsIn(card, phrase.line).filter(
    word => !phrase.words.includes(word),
  );
  const previous = card.phrases[card.phrases.indexOf(phrase) - 1];
  const isOverTitle =
    hasKind([...below, ...beside], 'job') || below.slice(0, 2).some(isDegree);
  return (
    1.5 * prominence(phrase.line) +
    weigh(
      [isOverTitle, 3],
      [
        !isOverTitle &&
          hasKind(wordsIn(card, lineAbove(card.lines, phrase.line)), 'job'),
        0.7,
      ],
      [
        !isOverTitle &&
          hasKind(below, 'legal', 'organisation') &&
          below.every(word => word.kind),
        -2,
      ],
      [phrase.isAddress, -3.5],
      [
        !phrase.isAddress &&
          previous?.line === phrase.line &&
          previous.isAddress,
        -2,
      ],
      [!isOverTitle && phrase.line.size > 3, -2],
    )
  );
}

/** What the rest of the card says of these words. */
function echoScore(words: Word[], phrase: Phrase, card: Card): number {
  const keys = words.flatMap(word =>
    isInitials(word) ? [...word.key] : [word.key],
  );
  const key = keyOf(words);
  const inMailbox = spellsAny(
    keys,
    card.emails.map(email => email.mailbox),
  );
  const opensCompany = card.phrases.some(
    other =>
      other !== phrase &&
      hasKind(other.words, 'legal', 'organisation') &&
      keyOf(other.words).startsWith(key),
  );
  return (
    5 * inMailbox +
    weigh(
      [opensCompany, words.length > 1 ? -2 : -5],
      [
        card.domains.some(domain => domain.startsWith(key)),
        words.length > 1 ? -2 : -5,
      ],
      [
        words.length > 2 &&
          words.some(
            word => isCapitals(word.text) && card.domains.includes(word.key),
          ),
        -2,
      ],
    )
  );
}

function toName(words: Word[]): string {
  const text = textOf(words)
    .replace(/(^| )[.'"“]+/g, '$1')
    .replace(/[,:;'"”]+$/, '')
    .replace(/(\p{L}{3})\./gu, '$1');
  return givenNameFirst(text);
}

function candidatesIn(phrase: Phrase, card: Card): Person[] {
  const candidates: Person[] = [];
  const fits = phrase.words.map(canBeInName);
  const place = fits.includes(true) ? placeScore(phrase, card) : 0;
  for (const [start, first] of phrase.words.entries()) {
    for (
      let end = start + 1;
      end <= start + MAX_WORDS && fits[end - 1];
      end++
    ) {
      const words = phrase.words.slice(start, end);
      const ownScore =
        place +
        nameShapeScore(words) +
        openingScore(phrase.words.slice(0, start), first) +
        closingScore(words, phrase.words.slice(end), card);
      // Not even a matching e-mail address would save it.
      if (ownScore + 5 >= LEAST_SCORE) {
        candidates.push({
          name: toName(words),
          words,
          score: ownScore + echoScore(words, phrase, card),
        });
      }
    }
  }
  return candidates;
}

/** A name may be set one word to a line. */
function stackedPairs(card: Card): Phrase[] {
  const lone = card.phrases.filter(
    ({ line, words }) => !line.text.includes(' ') && words.every(canBeInName),
  );
  return lone.flatMap(upper => {
    const lower = lone.find(
      ({ line }) => line === lineBelow(card.lines, upper.line),
    );
    const isPair =
      lower &&
      gapBetween(upper.line, lower.line) < 1.3 &&
      Math.min(upper.line.size, lower.line.size) > 0.9;
    return isPair ? { ...lower, words: [...upper.words, ...lower.words] } : [];
  });
}

/** The run of words with the most evidence of being the card's owner. */
export function findPerson(
  card: Card,
  leastScore = LEAST_SCORE,
): Person | undefined {
  const among = (phrases: Phrase[]) =>
    phrases.flatMap(phrase => candidatesIn(phrase, card));
  // Logos are stacked more often than names are.
  const stacked = among(stackedPairs(card)).map(person => ({
    ...person,
    score: person.score - 1.5,
  }));
  return best([...among(card.phrases), ...stacked], leastScore);
}
