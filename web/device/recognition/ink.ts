import { eraseBlob } from './blobs';
import { type Greys, sample } from './greys';

// The paper is estimated at every STEP-th pixel, from a square wider than any stroke of text.
const STEP = 4;
const RADIUS = 14;

// Differences under the floor are the camera's noise.
const NOISE_FLOOR = 10;
const LEAST_CONTRAST = 40;
const EDGE_CONTRAST = 16;

/** The value below which this many of the counted pixels lie. */
function valueAtRank(counts: Uint32Array, rank: number): number {
  let value = 0;
  for (
    let seen = counts[0] ?? 0;
    seen < rank && value < 255;
    seen += counts[value] ?? 0
  ) {
    value++;
  }
  return value;
}

/** The median around each point: it ignores text, and keeps the edge of a coloured band sharp. */
function paperOf(picture: Greys): Greys {
  const width = Math.ceil(picture.width / STEP);
  const height = Math.ceil(picture.height / STEP);
  const values = new Uint8Array(width * height);
  const counts = new Uint32Array(256);
  for (let row = 0; row < height; row++) {
    const top = Math.max(0, row - RADIUS);
    const bottom = Math.min(height - 1, row + RADIUS);
    let total = 0;
    const count = (column: number, change: number) => {
      for (let y = top; y <= bottom && column >= 0 && column < width; y++) {
        const value = picture.values[STEP * (y * picture.width + column)] ?? 0;
        counts[value] = (counts[value] ?? 0) + change;
        total += change;
      }
    };
    counts.fill(0);
    for (let column = -RADIUS; column < width; column++) {
      count(column + RADIUS, 1);
      count(column - RADIUS - 1, -1);
      if (column >= 0) {
        values[row * width + column] = valueAtRank(counts, total / 2);
      }
    }
  }
  return { width, height, values };
}

/** A median cuts corners, which leaves marks wherever the paper ends. */
function eraseEdges(ink: Greys, { width, values }: Greys) {
  for (const [at, value] of values.entries()) {
    const beside = (at + 1) % width ? values[at + 1] : undefined;
    if (
      [beside, values[at + width]].some(
        (next = value) => Math.abs(next - value) > EDGE_CONTRAST,
      )
    ) {
      const corner = STEP * (Math.floor(at / width) * ink.width + (at % width));
      for (let step = 0; step <= STEP; step++) {
        eraseBlob(ink, corner + step * (ink.width + 1), 230);
      }
    }
  }
}

/**
 * Whatever differs from the paper around it, drawn dark on white. Light print on a dark card,
 * a card of two colours and a shadow across one all come out alike.
 */
export function inkOf(picture: Greys): Greys {
  const { width, height } = picture;
  const paper = paperOf(picture);
  const differences = new Uint8Array(width * height);
  const counts = new Uint32Array(256);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const difference = Math.floor(
        Math.abs(
          (picture.values[at] ?? 0) - sample(paper, column / STEP, row / STEP),
        ),
      );
      differences[at] = difference;
      counts[difference] = (counts[difference] ?? 0) + 1;
    }
  }
  // Print at four fifths of the strongest contrast is already black, so that grey small print survives.
  const black = Math.max(
    LEAST_CONTRAST,
    (valueAtRank(counts, 0.998 * differences.length) * 4) / 5,
  );
  const shades = Uint8ClampedArray.from(
    counts,
    (_, difference) => (255 * (black - difference)) / (black - NOISE_FLOOR),
  );
  const ink = {
    width,
    height,
    values: differences.map(difference => shades[difference] ?? 0),
  };
  eraseEdges(ink, paper);
  return ink;
}
