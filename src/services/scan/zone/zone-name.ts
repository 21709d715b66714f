import { fold } from '../text/fold';
import { asLetters } from '../text/look-alikes';
import { joinName } from '../text/name-case';

/** Text recognition takes the filler "<" for these letters, K above all. */
const TRAILING_FILLER = /[<KLCSE]*[<KLC]{3}[<KLCSE]*.?$/;

function withoutFiller(names: string): string {
  const text = names
    .replace(/([^<]<<.*?[^<])<<.*/, '$1<<<')
    .replace(/<{4}.*/, '<<<');
  const run = TRAILING_FILLER.exec(text);
  if (!run) {
    return text;
  }
  // The run may begin with the end of a real name, or hold a whole one, such as "LEE".
  const [kept = ''] =
    /^(?:<{0,2}(?![KLC]{3})(?:[KLC]{0,2}[SE])+)*(?:[KLC]{1,2}(?=<)|CK|L{1,2}(?=K))?/.exec(
      run[0],
    ) ?? [];
  return text.slice(0, run.index) + kept;
}

/** Prefers the spelling printed elsewhere on the document, where they differ by a misread filler. */
function asPrinted(word: string, printed: Set<string>): string | undefined {
  const isPrinted = (part: string) => !part || printed.has(fold(part));
  if (isPrinted(word)) {
    return word;
  }
  for (const { index } of word.matchAll(/[KLCSE]/g)) {
    const parts = [word.slice(0, index), word.slice(index + 1)];
    if (parts.every(isPrinted)) {
      return parts.join(' ');
    }
  }
  return undefined;
}

/** Splits at a K that no name would have there. */
const splitAtStrayK = (word: string) =>
  word.replace(/K(?=[BCDFGJMPQXZ][A-Z]{2})/g, ' ');

/** The holder's name, given names first. `printed` holds the folded words of the rest of the document. */
export function zoneName(
  names: string,
  printed: Set<string>,
): string | undefined {
  const letters = asLetters(names).replace(/^<+/, '');
  const text = withoutFiller(letters);
  const misreadsFiller = letters.slice(text.length).includes('K');
  const separator = [
    /<<+/,
    /<[KLCS]</,
    /<K/,
    ...(misreadsFiller ? [/K</, /KK(?!K)/] : []),
    /</,
  ]
    .map(pattern => pattern.exec(text))
    .find(Boolean);
  const family = text.slice(0, separator?.index);
  const given = separator
    ? text.slice(separator.index + separator[0].length)
    : '';
  const name = joinName(
    ...`${given}<${family}`
      .split('<')
      .map(
        word =>
          asPrinted(word, printed) ??
          (misreadsFiller ? splitAtStrayK(word) : word),
      ),
  );
  return /\d|(.)\1\1/.test(name.replace(/\bIII\b/, '')) ? undefined : name;
}
