import { asDigits } from '../text/look-alikes';

// One guess in ten passes a check digit by chance, so only the few likeliest are tried.
const MAX_GUESSES = 5;
const MAX_DOUBTFUL_LETTERS = 9;

const firstLetterFor: Record<string, string> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  5: 'S',
  8: 'B',
};

/** Numbers are mostly a few letters and then digits, and issuers avoid O and I among digits. */
function oddness(number: string): number {
  const lettersAfterDigits =
    number.replace(/^[A-Z]{0,2}/, '').match(/[A-Z]/g) ?? [];
  return lettersAfterDigits.reduce(
    (sum, letter) =>
      sum + (/[OIQ]/.test(letter) ? 3 : /[SBZ]/.test(letter) ? 2 : 0.5),
    0,
  );
}

/** The number as recognised, and with look-alike letters read as digits, likeliest first. */
export function numberGuesses(recognised: string): string[] {
  // K and the filler count alike towards the check digit, so only its place tells them apart.
  const number = recognised.replace(/[K<]{2,}$|<$/, '');
  let guesses = [{ text: '', changes: 0 }];
  for (const character of number) {
    const digit = asDigits(character);
    const canBranch =
      digit !== character && guesses.length < 2 ** MAX_DOUBTFUL_LETTERS;
    guesses = guesses.flatMap(({ text, changes }) => [
      { text: text + character, changes },
      ...(canBranch ? [{ text: text + digit, changes: changes + 1 }] : []),
    ]);
  }
  const repairs = guesses
    .map(({ text, changes }) => ({ text, cost: oddness(text) + changes }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_GUESSES)
    .map(({ text }) => text);
  // Several misread letters can cancel out in the check digit, so a number with O or I isn't taken on trust.
  return /^..+[OI]/.test(number) ? [...repairs, number] : [number, ...repairs];
}

/** The same, with a digit among the first two characters read as a letter. */
export function prefixGuesses(recognised: string): string[] {
  const [number = ''] = numberGuesses(
    recognised.slice(0, 2) + asDigits(recognised.slice(2)),
  );
  const [first = '', second = ''] = [...number].map(
    character => firstLetterFor[character] ?? character,
  );
  return [first + number.slice(1), first + second + number.slice(2)].filter(
    guess => /^[A-Z]/.test(guess),
  );
}
