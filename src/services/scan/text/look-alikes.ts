const digitFor: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  A: '4',
  S: '5',
  G: '6',
  T: '7',
  B: '8',
};
const letterFor: Record<string, string> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  3: 'E',
  4: 'A',
  5: 'S',
  6: 'G',
  7: 'T',
  8: 'B',
};

/** For a place where only digits can stand. */
export const asDigits = (text: string) =>
  text.replace(/[A-Z]/g, letter => digitFor[letter] ?? letter);

/** For a place where only capital letters can stand. */
export const asLetters = (text: string) =>
  text.replace(/\d/g, digit => letterFor[digit] ?? digit);
