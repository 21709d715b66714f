import { isCapitals, isLowerCase } from '../text/fold';
import { isParticle } from '../text/name-case';
import { weigh } from '../text/ranking';
import { hasKind, textOf, type Word } from './phrases';
import { isAlsoName } from './vocabulary';

export const isInitials = ({ text }: Word) =>
  /^\.?(?:(?:\p{Lu}\.){0,4}\p{Lu}|(?!NN)[B-DF-HJ-NP-TV-XZ]{2,3})[.,]{0,2}$/u.test(
    text,
  );

/** Streets and places are named after people, so their words count against a name without ruling it out. */
export function canBeInName(word: Word): boolean {
  if (/^(?:\p{Lu}\.?|(?:\p{Lu}\.){2})$/u.test(word.text)) {
    return true;
  }
  return (
    (!word.kind ||
      hasKind([word], 'street', 'place') ||
      (isAlsoName(word.key) && !isLowerCase(word.text))) &&
    /^[.'"“]?\p{L}[\p{L}\p{M}.'-]*[,:;"”]?$/u.test(word.text)
  );
}

const isUnpronounceable = ({ key }: Word) =>
  /^[^aeiouy]{2,}$|[^aeiouy]{6}|(.)\1\1|^[aeiou]{2,}$/.test(key) &&
  /^(?!(?:iii?|md|sk|ng|jr|sr|st|ch|mc)$)[a-z]+$/.test(key);

const hasOddCapitals = ({ text }: Word) =>
  /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u.test(
    text.replace(/^(?:Ma?c|D[aeiu]|L[ae]|Van|Fitz)/, ''),
  );

/** How much a run of words looks like a name, whatever stands around it. */
export function nameShapeScore(words: Word[]): number {
  const text = textOf(words);
  const full = words.filter(
    (word, index) =>
      !isInitials(word) &&
      !(isParticle(word.key) && index > 0 && index < words.length - 1),
  );
  const [first] = full;
  if (!first) {
    return -Infinity;
  }
  const count = (test: (word: Word) => boolean) => full.filter(test).length;
  const lowerCase = count(word => isLowerCase(word.text));
  const capitals = count(word => isCapitals(word.text));
  const commas = text.slice(0, -1).split(',').length - 1;
  // Chinese, Japanese and Korean names are short, and need no space.
  const isEastAsian = /^[\u3040-\u9fff\uac00-\ud7af ]{2,6}$/.test(text);
  const scripts = new Set(full.map(word => /\p{Lo}/u.test(word.text))).size;
  return (
    -1.5 * count(word => word.kind !== undefined) -
    3 * count(isUnpronounceable) -
    1.5 * count(hasOddCapitals) -
    2 * count(word => isLowerCase(word.text) && word.key.length <= 3) +
    weigh(
      [words.length > 1 || isEastAsian, 2],
      [words.length === 1 && !isEastAsian, first.key.length > 5 ? -1.7 : -2],
      [first.kind, -1],
      [words.some(word => isInitials(word) && word.text.includes('.')), 1],
      [full.length > 3, 3 - full.length],
      [!isEastAsian && full.every(word => word.key.length < 3), -3],
      [!isEastAsian && full.every(word => word.key.length < 4), -0.5],
      [full.length > 2 && full.every(word => word.key.endsWith('s')), -2],
      [lowerCase > 0, lowerCase === full.length ? -2.5 : -2],
      [capitals > 0 && capitals < full.length, -0.5],
      [
        capitals < full.length &&
          isCapitals(first.text) &&
          first.key.length <= 3,
        -2,
      ],
      [commas > 0, commas === 1 && first.text.endsWith(',') ? -2.5 : -6],
      [/[:;]/.test(text), -3],
      [scripts > 1, -4],
      [
        capitals > 1 &&
          full.some(
            word =>
              word.key.length === 2 &&
              !isCapitals(word.text) &&
              !word.text.endsWith('.'),
          ),
        -2,
      ],
    )
  );
}
