import { fold, isCapitals, isLowerCase, wordsOf } from './fold';

const particles = new Set(
  wordsOf(
    'van von der den ter ten de del della di da das dos du la le bin binti bint ibn al el zu y e',
  ),
);

// These are also whole names or initials, so capitals don't show that they are particles.
const alsoNames = new Set(wordsOf('das le al el bin y e'));

export const isParticle = (key: string) => particles.has(key);

function capitalise(word: string): string {
  return word
    .replace(/[\p{L}\p{M}]+/gu, part => {
      const rest = part.slice(1).replace(/İ/g, 'i').toLowerCase();
      return part.charAt(0).toUpperCase() + rest;
    })
    .replace(/^Mc(.)/, (_, letter: string) => `Mc${letter.toUpperCase()}`);
}

const staysInCapitals = (word: string) =>
  /^(?:II|III|IV|[B-DF-HJ-NP-TV-XZ]{2,3})\.?$/.test(word) &&
  !/^(?:JR|SR|NG|ST|MD)\.?$/.test(word);

/** "ANNE O'NEILL" becomes "Anne O'Neill". Mixed case is the owner's spelling, and stays. */
export function nameCase(name: string): string {
  const words = wordsOf(name);
  return words
    .map((word, index) => {
      const key = fold(word);
      const isInside = index > 0 && index < words.length - 1;
      if (isLowerCase(word)) {
        return isInside && isParticle(key) ? word : capitalise(word);
      }
      if (!isCapitals(word) || staysInCapitals(word)) {
        return word;
      }
      return isInside && isParticle(key) && !alsoNames.has(key)
        ? word.toLowerCase()
        : capitalise(word);
    })
    .join(' ');
}

export const joinName = (...parts: (string | undefined)[]) =>
  wordsOf(parts.join(' ').replace(/,/g, ' ')).join(' ');

/** "Okafor, Amara" becomes "Amara Okafor". */
export function givenNameFirst(name: string): string {
  const [family, ...given] = name.split(',');
  return joinName(...given, family);
}
