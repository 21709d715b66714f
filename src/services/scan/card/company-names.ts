import { isCapitals, isLowerCase } from '../text/fold';
import { gapBetween, type Line, lineBelow } from '../text/layout';
import type { Card } from './card';
import {
  hasKind,
  isSpeck,
  keyOf,
  type Phrase,
  textOf,
  type Word,
} from './phrases';

const MAX_LINES = 3;

/** Words that could be a company's name, from one line or several stacked ones. */
export interface CompanyName {
  words: Word[];
  /** The phrase in which it starts. */
  phrase: Phrase;
  lastLine: Line;
  /** How well its lines belong together: 0 for one line. */
  cohesion: number;
}

export const isLink = (word: Word | undefined) =>
  word?.kind === 'link' || word?.text === '&' || word?.text === '+';

/** "Technologies Ltd" names nobody without the word before it. */
export const isGeneric = (words: Word[]) =>
  words.every(
    word => isLink(word) || hasKind([word], 'legal', 'organisation', 'trade'),
  );

/** A clause ends at a comma or a legal form, unless more of the legal form follows. */
function clausesOf(words: Word[], owner: Word[]): Word[][] {
  const clauses: Word[][] = [[]];
  const isPartnership =
    words.some(word => word.text === '&') &&
    !hasKind(words, 'job', 'street', 'trade');
  for (const [index, word] of words.entries()) {
    const rest = words.slice(index + 1);
    const isBreak =
      owner.includes(word) ||
      (/^(?:at|@)$/.test(word.text) && hasKind(words.slice(0, index), 'job'));
    if (!isBreak) {
      clauses[clauses.length - 1]?.push(word);
    }
    const closesLegalForm =
      word.kind === 'legal' &&
      index > 0 &&
      word.key.length > 2 &&
      !isLink(rest[0]) &&
      !hasKind(rest, 'legal');
    const closesStreet =
      word.kind === 'street' && index > 1 && word.text.endsWith('.');
    const closesClause =
      /[:;]$/.test(word.text) ||
      (word.text.endsWith(',') && !isPartnership && rest[0]?.kind !== 'legal');
    if (isBreak || closesLegalForm || closesStreet || closesClause) {
      clauses.push([]);
    }
  }
  return clauses;
}

/** Drops what a logo left before the name, and specks after it. */
function trim(words: Word[], card: Card): Word[] {
  const opensDomain = (index: number) =>
    card.domains.some(
      domain =>
        words[index]?.key &&
        (domain === words[index]?.key ||
          domain.startsWith(keyOf(words.slice(index)).slice(0, 4))),
    );
  const isLogo = (word: Word) =>
    isSpeck(word) || (!word.kind && word.key.length <= 3) || word.text === '&';
  const domainStart = words.findIndex((_, index) => opensDomain(index));
  const isStray = (word: Word, index: number) =>
    isSpeck(word) ||
    word.text === '&' ||
    /^\d$/.test(word.text) ||
    (isLowerCase(word.text) &&
      word.key.length <= 3 &&
      !word.kind &&
      !isLowerCase(textOf(words.slice(index))));
  const start =
    domainStart >= 0 &&
    words.slice(0, domainStart).every(isLogo) &&
    words[domainStart - 1]?.text !== '&'
      ? domainStart
      : words.findIndex((word, index) => !isStray(word, index));
  const kept = start < 0 ? [] : words.slice(start);
  while (
    kept.length > 1 &&
    kept
      .slice(-1)
      .every(
        word =>
          (isSpeck(word) || /^[A-HJ-W]$/.test(word.text)) &&
          !isLink(word) &&
          !/^\d\d$/.test(word.text),
      )
  ) {
    kept.pop();
  }
  return kept;
}

/** How surely the lower words carry on the upper ones; undefined if they don't. */
function cohesionOf(
  upper: CompanyName,
  lower: CompanyName,
): number | undefined {
  const last = upper.words[upper.words.length - 1];
  const gap = gapBetween(upper.lastLine, lower.lastLine);
  const isFinished = last?.kind === 'legal' && lower.words[0]?.kind !== 'legal';
  if (
    gap > 1.2 ||
    isFinished ||
    lower.phrase.isAddress ||
    hasKind([...upper.words, ...lower.words], 'job', 'unit', 'label')
  ) {
    return undefined;
  }
  if (
    isLink(last) ||
    (isLink(lower.words[0]) && lower.words[0]?.key !== 'the')
  ) {
    return 1.5;
  }
  const sameCase =
    isCapitals(textOf(upper.words)) === isCapitals(textOf(lower.words));
  const sameSize =
    Math.abs(Math.log2(upper.lastLine.size / lower.lastLine.size)) < 0.35;
  const upperStandsAlone = hasKind(upper.words, 'organisation');
  if (
    isGeneric(lower.words) &&
    lower.words.length <= 4 &&
    !isLink(lower.words[lower.words.length - 1])
  ) {
    return hasKind(lower.words, 'legal') ||
      (!upperStandsAlone && lower.words.length <= 2)
      ? 0.5
      : -1.5;
  }
  if (
    sameCase &&
    sameSize &&
    !upperStandsAlone &&
    hasKind(lower.words, 'legal', 'organisation')
  ) {
    return isCapitals(textOf(upper.words)) && gap < 0.6 ? 0.2 : -2;
  }
  return upper.words.length + lower.words.length <= 3 && sameCase && sameSize
    ? 0.3 - gap / 2
    : undefined;
}

/** Every way to read a company's name from the words that are not the owner's name. */
export function companyNames(card: Card, owner: Word[]): CompanyName[] {
  const singles = card.phrases.flatMap(phrase =>
    clausesOf(phrase.words, owner)
      .map(clause => trim(clause, card))
      .filter(words => /\p{L}/u.test(keyOf(words)))
      .map(words => ({ words, phrase, lastLine: phrase.line, cohesion: 0 })),
  );
  const aloneIn = (line: Line | undefined) => {
    const found = singles.filter(single => single.lastLine === line);
    return found.length === 1 ? found[0] : undefined;
  };
  const extend = (upper: CompanyName): CompanyName[] => {
    const lower =
      aloneIn(upper.lastLine) && aloneIn(lineBelow(card.lines, upper.lastLine));
    const cohesion = lower && cohesionOf(upper, lower);
    return lower && cohesion !== undefined
      ? [
          {
            ...upper,
            words: [...upper.words, ...lower.words],
            lastLine: lower.lastLine,
            cohesion: upper.cohesion + cohesion,
          },
        ]
      : [];
  };
  const names = [...singles];
  for (let count = 1, latest = singles; count < MAX_LINES; count++) {
    latest = latest.flatMap(extend);
    names.push(...latest);
  }
  return names;
}
