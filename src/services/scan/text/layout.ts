import type { RecognisedLine, TextBox } from '../../../device';
import { foldInPlace } from './fold';

// No card holds more, and the caps bound the work done on a page of prose.
const MAX_LINES = 80;
const MAX_LINE_LENGTH = 200;

export interface Line extends TextBox {
  text: string;
  /** The text in lower case without accents, character for character. */
  folded: string;
  /** The size of its letters, where 1 is usual for this document. */
  size: number;
}

type PlacedText = Omit<Line, 'folded' | 'size'>;

const right = (box: TextBox) => box.left + box.width;
const bottom = (box: TextBox) => box.top + box.height;
const middle = (box: TextBox) => box.top + box.height / 2;

const tidy = (text: string) =>
  text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[™℠]/g, '')
    .normalize('NFKC')
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’`]/g, "'")
    // A licence's tiny labels run into their values.
    .replace(/^(?:[LF]N(?=[A-Z]{3})|DL(?=[A-Z]\d{7}))/, '$& ')
    .replace(/[\p{Cc}\p{Cf}]/gu, mark =>
      /[\u200c\u200d]/.test(mark) ? mark : ' ',
    )
    .trim();

function countAligned(lines: PlacedText[], edge: (box: TextBox) => number) {
  return lines.filter(line =>
    lines.some(
      other =>
        other !== line && Math.abs(edge(other) - edge(line)) < line.width / 4,
    ),
  ).length;
}

/** Turns a sideways card's boxes upright. Lines start at the edge on which most of them align. */
function upright(lines: PlacedText[]): PlacedText[] {
  const long = lines.filter(line => line.text.length > 5);
  if (long.filter(line => line.height > line.width).length <= long.length / 2) {
    return lines;
  }
  const readsDown =
    countAligned(lines, box => box.top) >= countAligned(lines, bottom);
  return lines.map(line => ({
    text: line.text,
    top: readsDown ? -right(line) : line.left,
    left: readsDown ? line.top : -bottom(line),
    width: line.height,
    height: line.width,
  }));
}

// A logo beside the text inflates a box's height, and a gap inflates its width.
const letterSize = (line: PlacedText) =>
  Math.max(1, Math.min(line.height, (2.2 * line.width) / line.text.length));

/** "Fax" and ": 555 0143" in two columns are one line. */
function joinLabels(lines: PlacedText[]): PlacedText[] {
  const values = new Set<PlacedText>();
  const joined = lines.map(line => {
    const value = line.text.length < 25 ? lineToRight(lines, line) : undefined;
    const isPair =
      value &&
      (value.text.startsWith(':') ||
        (/^[a-z]{1,6}[.:]?$/i.test(line.text) &&
          /^[\d ()+.-]{8,}$/.test(value.text) &&
          isCloseBeside(line, value)));
    if (!isPair || values.has(value)) {
      return line;
    }
    values.add(value);
    return {
      ...line,
      text: `${line.text} ${value.text}`,
      width: right(value) - line.left,
    };
  });
  return joined.filter(line => !values.has(line));
}

/** Tidied, upright lines from top to bottom. Lines without a box are stacked in their order. */
export function layOut(recognised: RecognisedLine[]): Line[] {
  const placed = recognised
    .slice(0, MAX_LINES)
    .flatMap(line =>
      line.box
        ? [line]
        : line.text.split('\n', MAX_LINES).map(text => ({ ...line, text })),
    )
    .slice(0, MAX_LINES)
    .map((line, index) => {
      const text = tidy(line.text);
      return {
        text,
        ...(line.box ?? {
          top: index * 30,
          left: 0,
          width: text.length * 10,
          height: 20,
        }),
      };
    })
    .filter(line => /[\p{L}\p{N}]/u.test(line.text));
  const lines = joinLabels(
    upright(placed).sort((a, b) => middle(a) - middle(b)),
  );
  const sizes = lines
    .filter(line => line.text.length > 3)
    .map(letterSize)
    .sort((a, b) => a - b);
  const usual = sizes[Math.floor((sizes.length - 1) / 2)] ?? 1;
  return lines.map(line => ({
    ...line,
    folded: foldInPlace(line.text),
    size: letterSize(line) / usual,
  }));
}

const sharesRow = (a: TextBox, b: TextBox) =>
  Math.abs(middle(a) - middle(b)) < Math.max(a.height, b.height) * 0.55;

/** The space between two stacked lines, in heights of the taller. */
export const gapBetween = (upper: Line, lower: Line) =>
  (lower.top - bottom(upper)) / Math.max(upper.height, lower.height);

const isStacked = (upper: Line, lower: Line) =>
  middle(lower) - middle(upper) > Math.min(upper.height, lower.height) / 2 &&
  upper.left < right(lower) &&
  lower.left < right(upper) &&
  gapBetween(upper, lower) < 2.5;

export const lineBelow = (lines: Line[], line: Line) =>
  lines.find(other => isStacked(line, other));

export const lineAbove = (lines: Line[], line: Line) =>
  lines.filter(other => isStacked(other, line)).pop();

export const isCloseBeside = (first: TextBox, second: TextBox) =>
  second.left - right(first) < 6 * first.height;

export const lineToRight = <Box extends TextBox>(lines: Box[], line: Box) =>
  lines
    .filter(
      other =>
        other !== line &&
        sharesRow(line, other) &&
        other.left > Math.max(line.left, right(line) - line.height),
    )
    .sort((a, b) => a.left - b.left)[0];
