import type { Line } from '../text/layout';
import { type Email, findInternet, type Internet } from './internet';
import { type Phrase, phrasesOf } from './phrases';

// Every phrase is compared with every other.
const MAX_PHRASES = 100;

/** What is known of a card before its name and company are chosen. */
export interface Card extends Internet {
  lines: Line[];
  phrases: Phrase[];
}

/** In "Daniel Head", beside daniel.head@, neither word is a job. */
function trustingMailboxes(phrase: Phrase, emails: Email[]): Phrase {
  const [first, last, ...more] = phrase.words;
  const isMailbox =
    first &&
    last &&
    more.length === 0 &&
    !(first.kind && last.kind) &&
    emails.some(
      ({ mailbox, domains }) =>
        domains.length > 0 &&
        [first.key, first.key.charAt(0)].some(
          start => mailbox === start + last.key,
        ),
    );
  return isMailbox && first.kind !== 'honorific'
    ? { ...phrase, words: phrase.words.map(({ text, key }) => ({ text, key })) }
    : phrase;
}

export function toCard(lines: Line[]): Card {
  const internet = findInternet(lines);
  const phrases = lines
    .flatMap(phrasesOf)
    .slice(0, MAX_PHRASES)
    .map(phrase => trustingMailboxes(phrase, internet.emails));
  return { lines, phrases, ...internet };
}

export const wordsIn = (card: Card, line: Line | undefined) =>
  card.phrases
    .filter(phrase => phrase.line === line)
    .flatMap(phrase => phrase.words);

/** From -1 for small print to 1 for letters twice the usual size. */
export const prominence = (line: Line) =>
  Math.max(-1, Math.min(1, Math.log2(line.size)));
