import type { RecognisedLine } from '../../../src/device';
import type { Word } from './engine';

const SURE = 75;
const DOUBTFUL = 45;
// In heights of a word. A wider gap lies between two columns.
const WIDEST_SPACE = 1.6;

const heightOf = ({ bbox }: Word) => bbox.y1 - bbox.y0;

// The engine has no words like these, and doubts them even when it reads them well. Check digits judge them later.
const isZoneRow = (text: string) => /^[A-Z\d]{24,}$/.test(text);

function splitColumns(words: Word[]): Word[][] {
  const columns: Word[][] = [];
  for (const [index, word] of words.entries()) {
    const before = words[index - 1];
    if (
      !before ||
      word.bbox.x0 - before.bbox.x1 >
        WIDEST_SPACE * Math.max(heightOf(before), heightOf(word))
    ) {
      columns.push([]);
    }
    columns.at(-1)?.push(word);
  }
  return columns;
}

function toLine(words: Word[]): RecognisedLine {
  const edges = (edge: keyof Word['bbox']) =>
    words.map(word => word.bbox[edge]);
  const left = Math.min(...edges('x0'));
  const top = Math.min(...edges('y0'));
  return {
    text: words.map(word => word.text).join(' '),
    box: {
      left,
      top,
      width: Math.max(...edges('x1')) - left,
      height: Math.max(...edges('y1')) - top,
    },
  };
}

/** The lines that the engine believes, with columns apart. */
export const trustedLines = (lines: Word[][]): RecognisedLine[] =>
  lines
    .flatMap(splitColumns)
    .filter(words =>
      words.some(word => word.confidence >= DOUBTFUL || isZoneRow(word.text)),
    )
    .map(toLine);

/** How many letters stand in words that the engine is sure of, and their share of all that it read. */
export function legibility(lines: Word[][]): {
  letters: number;
  share: number;
} {
  const count = (words: Word[]) =>
    words.reduce((sum, word) => sum + word.text.length, 0);
  const words = lines.flat().filter(word => /\w{3}/.test(word.text));
  const letters = count(words.filter(word => word.confidence >= SURE));
  return { letters, share: letters / Math.max(1, count(words)) };
}
