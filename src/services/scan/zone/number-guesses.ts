import { asDigits } from '../text/look-alikes';

// One guess in ten passes a check digit by chance, so only the few likeliest are tried.
const MAX_GUESSES = 5;
const MAX_DOUBTFUL_CHARACTERS = 8;
const PREFIX_LENGTH = 3;

const prefixLetterFor: Record<string, string> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  5: 'S',
  7: 'Z',
  8: 'B',
};

interface Guess {
  number: string;
  /** Reads a digit as a letter, which is rare enough to need a second check. */
  isBold: boolean;
  cost: number;
}

const count = (text: string, pattern: RegExp) =>
  text.match(pattern)?.length ?? 0;

/** Numbers are mostly a few letters and then digits, and issuers avoid O and I. */
const oddness = (number: string) =>
  2 * count(number, /\d[A-Z]/g) +
  2 * count(number, /[OIQ]/g) +
  0.6 * count(number, /[SBZ]/g);

/** What a recognised character may have been, and how unlikely that is. */
function readingsOf(character: string, index: number): Guess[] {
  const letter = prefixLetterFor[character];
  const readings = [{ number: character, isBold: false, cost: 0 }];
  // G counts as 6 and L as 1 towards the check digit, so it could never confirm those exchanges.
  if (asDigits(character) !== character && !/[GL]/.test(character)) {
    readings.push({
      number: asDigits(character),
      isBold: false,
      cost: /[OIQSBZ]/.test(character) ? 0.5 : 1.8,
    });
  } else if (index < PREFIX_LENGTH && letter) {
    readings.push({ number: letter, isBold: true, cost: 0.5 });
  }
  return readings;
}

/** The number as recognised and with look-alikes exchanged, likeliest first. */
export function numberGuesses(recognised: string, isGarbled: boolean): Guess[] {
  // K and the filler count alike towards the check digit, so only its place tells them apart.
  const number = recognised.replace(/[K<]{2,}$|<$/, '');
  let guesses: Guess[] = [{ number: '', isBold: false, cost: 0 }];
  for (const [index, character] of [...number].entries()) {
    const readings = readingsOf(character, index).slice(
      0,
      guesses.length < 2 ** MAX_DOUBTFUL_CHARACTERS ? 2 : 1,
    );
    guesses = guesses.flatMap(start =>
      readings.map(next => ({
        number: start.number + next.number,
        isBold: start.isBold || next.isBold,
        cost: start.cost + next.cost,
      })),
    );
  }
  const asRecognised = guesses.slice(0, 1);
  const likeliest = guesses
    .map(guess => ({ ...guess, cost: guess.cost + oddness(guess.number) }))
    .filter(guess => guess.cost < oddness(number) + 2)
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_GUESSES);
  // Several misread characters can cancel out in the check digit.
  return isGarbled || /\d[OI]/.test(number)
    ? [...likeliest, ...asRecognised]
    : [...asRecognised, ...likeliest];
}
