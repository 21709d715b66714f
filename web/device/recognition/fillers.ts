// The engine's English model garbles the "<" that fills a machine-readable zone, and the letters
// beside it. So fillers are found by their shape, hidden from the engine, and put back afterwards.
import type { Bbox } from 'tesseract.js';
import { eraseBlob } from './blobs';
import type { Word } from './engine';
import type { Greys } from './greys';

const DARK = 150;
const LEAST_FILLERS = 6;

function boundsOf(blob: number[], width: number): Bbox {
  const box = { x0: Infinity, y0: Infinity, x1: 0, y1: 0 };
  for (const at of blob) {
    box.x0 = Math.min(box.x0, at % width);
    box.x1 = Math.max(box.x1, at % width);
    box.y0 = Math.min(box.y0, Math.floor(at / width));
    box.y1 = Math.max(box.y1, Math.floor(at / width));
  }
  return box;
}

/** Whether the ink lies along two strokes that meet halfway down the left side. */
function isChevron(
  blob: number[],
  width: number,
  { x0, y0, x1, y1 }: Bbox,
): boolean {
  const shape = (x1 - x0) / (y1 - y0);
  const isOnStroke = (at: number) => {
    const across = ((at % width) - x0) / (x1 - x0);
    const fromMiddle = Math.abs(
      (2 * (Math.floor(at / width) - y0)) / (y1 - y0) - 1,
    );
    return Math.abs(across - fromMiddle) < 0.3;
  };
  return (
    y1 - y0 >= 8 &&
    shape > 0.5 &&
    shape < 1.4 &&
    blob.filter(isOnStroke).length > 0.88 * blob.length
  );
}

/** Erases a zone's fillers from an upright picture, and returns them as words. */
export function liftFillers(picture: Greys): Word[] {
  const { width, values } = picture;
  const unvisited = { ...picture, values: values.slice() };
  const boxes: Bbox[] = [];
  for (let at = 0; at < values.length; at++) {
    if ((unvisited.values[at] ?? 255) < DARK) {
      const blob = eraseBlob(unvisited, at, DARK);
      const box = boundsOf(blob, width);
      if (isChevron(blob, width, box)) boxes.push(box);
    }
  }
  if (boxes.length < LEAST_FILLERS) return [];
  for (const { x0, y0, x1, y1 } of boxes) {
    for (let y = y0 - 2; y <= y1 + 2; y++) {
      values.fill(
        255,
        Math.max(0, y * width + x0 - 2),
        Math.max(0, y * width + x1 + 3),
      );
    }
  }
  return boxes.map(bbox => ({ text: '<', confidence: 100, bbox }));
}

const sharesRow = (filler: Word, { bbox }: Word) => {
  const middle = (bbox.y0 + bbox.y1) / 2;
  return middle > filler.bbox.y0 && middle < filler.bbox.y1;
};

/** The lines, with each row of fillers and the words between them as one line. */
export function withFillers(lines: Word[][], fillers: Word[]): Word[][] {
  const [first] = fillers;
  if (!first) return lines;
  const row = [...fillers, ...lines.flat()]
    .filter(word => sharesRow(first, word))
    .sort((a, b) => a.bbox.x0 + a.bbox.x1 - b.bbox.x0 - b.bbox.x1);
  const others = (words: Word[]) => words.filter(word => !row.includes(word));
  return [row, ...withFillers(lines.map(others), others(fillers))];
}
