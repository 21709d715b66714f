import { fold } from '../text/fold';
import { asLetters } from '../text/look-alikes';
import { joinName } from '../text/name-case';

// Text recognition takes the filler "<" for K, and in a long run also for L, C, S or E.
const FILLER_WORD = /(^|<)(?:[KLC]+|[SE]?[KLCSE]*[KLCS]{4}[KLCSE]*)(?=<|$)/g;
const FILLER_RUN = /(?:K[KLC]{2}|C{3}|L{3})[KLC]*/g;

// Where a K can stand at the edge of a name.
const OPENING_K = /^K[AEIOUYHLNRVW]/;
const CLOSING_K =
  /(?:C|Y|[DFNRU]I|ALI|[AIO]R|[AI]N|[CDNRSTZ]E|ALE|[LPRVW]A|[CHLR]U|[HO]O)K$/;

/** The row with "<" put back wherever letters stand that can only be misread filler. */
function restoreFiller(row: string): string {
  return row
    .replace(FILLER_WORD, word => '<'.repeat(word.length))
    .replace(FILLER_RUN, (run, at: number) =>
      run.startsWith('K') && CLOSING_K.test(row.slice(0, at + 1))
        ? `K${'<'.repeat(run.length - 1)}`
        : '<'.repeat(run.length),
    )
    .replace(/[A-Z]+/g, word =>
      word
        .replace(/KK$/, 'K<')
        .replace(/K(?=<?$)/, (k, at: number) =>
          CLOSING_K.test(word.slice(0, at + 1)) ? k : '<',
        )
        .replace(/^K/, k => (OPENING_K.test(word) ? k : '<'))
        .replace(/K{1,2}(?=[BCDFGJMPQXZ][A-Z]{3})/g, run =>
          '<'.repeat(run.length),
        ),
    );
}

/** Prefers the spelling printed elsewhere on the document, where the two differ by a misread filler. */
function asPrinted(word: string, printed: Set<string>): string {
  const isPrinted = (part: string) => !part || printed.has(fold(part));
  const splits = [...word.matchAll(/[KLCSE]/g)].map(({ index }) => [
    word.slice(0, index),
    word.slice(index + 1),
  ]);
  const spellings = [[word], [`${word}K`], [`K${word}`], ...splits];
  return spellings.find(parts => parts.every(isPrinted))?.join(' ') ?? word;
}

/** The holder's name, given names first. `printed` holds the folded words of the rest of the document. */
export function zoneName(
  names: string,
  printed: Set<string>,
): string | undefined {
  const row = asLetters(names.slice(0, 60)).replace(/^<+/, '');
  const isMisread =
    /<<[KLC]+(?:<|$)|<[KLC]{2,}(?:<|$)|<K<K|KKK|[KLC]{4}/.test(row) ||
    !/[A-Z]<<[A-Z]|^[A-Z<]*[^K]<{3}$/.test(row);
  const [text = ''] = (isMisread ? restoreFiller(row) : row).split(/<{5}|<+$/);
  const separator = /<<+/.exec(text) ?? /<K<|<K|K<|KK|</.exec(text);
  const family = text.slice(0, separator?.index);
  const [given = ''] = separator
    ? text.slice(separator.index + separator[0].length).split(/<<(?![A-Z]{3})/)
    : [];
  const name = joinName(
    ...`${given}<${family}`.split('<').map(word => asPrinted(word, printed)),
  );
  return /\d|(.)\1\1/.test(name.replace(/\bIII\b/, '')) ? undefined : name;
}
