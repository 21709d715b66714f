import type { Spelling } from './spellings';

const FORGIVEN_FROM = 6;

/** Whether `typed` is a long listed word with one letter added, dropped, changed, or swapped with its neighbour. */
function isSlipOf(listedWord: string, typedWord: string) {
  const [listed, typed] = [[...listedWord], [...typedWord]];
  if (listed.length < FORGIVEN_FROM) return false;
  let at = 0;
  while (at < listed.length && listed[at] === typed[at]) at++;
  const agreeAfter = (inListed: number, inTyped: number) =>
    listed.slice(at + inListed).join('') === typed.slice(at + inTyped).join('');
  const isSwap = listed[at] === typed[at + 1] && listed[at + 1] === typed[at];
  return (
    agreeAfter(0, 1) ||
    agreeAfter(1, 0) ||
    agreeAfter(1, 1) ||
    (isSwap && agreeAfter(2, 2))
  );
}

/** Whether each listed word has a typed word of its own, with one slip at most between them all. */
export function isSpelledIn(listed: Spelling, typed: Spelling) {
  const spare = [...typed];
  let missing: string | undefined;
  for (const word of listed) {
    const at = spare.indexOf(word);
    if (at >= 0) spare.splice(at, 1);
    else if (missing) return false;
    else missing = word;
  }
  return !missing || spare.some(word => isSlipOf(missing, word));
}

/** A word, and a long one less each letter in turn. Two words that are one slip apart share one of these. */
export function keysOf(word: string) {
  const letters = [...word];
  return letters.length < FORGIVEN_FROM
    ? [word]
    : [word, ...letters.map((_, at) => letters.toSpliced(at, 1).join(''))];
}
