import type { Greys } from './greys';

const MAX_TILT = 15;
const TILT_STEP = 0.5;
const BAND_HEIGHT = 4;

type Point = [x: number, y: number];

function darkPoints({ width, height, values }: Greys): Point[] {
  const points: Point[] = [];
  // A stride that no usual width divides by, so that the points form no rows or columns of their own.
  for (let at = 0; at < width * height; at += 13) {
    if ((values[at] ?? 255) < 100) {
      points.push([at % width, Math.floor(at / width)]);
    }
  }
  return points;
}

/** How sharply the ink falls into bands at this angle, as lines of text do. */
function banding(points: Point[], degrees: number, reach: number): number {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const bands = new Uint32Array(Math.ceil((2 * reach) / BAND_HEIGHT));
  for (const [x, y] of points) {
    const band = Math.floor((y * cos - x * sin + reach) / BAND_HEIGHT);
    bands[band] = (bands[band] ?? 0) + 1;
  }
  return bands.reduce((sum, count) => sum + count * count, 0);
}

/** The four clockwise angles, in degrees, at which the text may run, likeliest first. */
export function textAngles(ink: Greys): number[] {
  const points = darkPoints(ink);
  let sharpest = { degrees: 0, banding: 0 };
  for (const turn of [0, 90]) {
    for (
      let degrees = turn - MAX_TILT;
      degrees <= turn + MAX_TILT;
      degrees += TILT_STEP
    ) {
      const found = banding(points, degrees, ink.width + ink.height);
      if (found > sharpest.banding) {
        sharpest = { degrees, banding: found };
      }
    }
  }
  return [0, 180, -90, 90].map(turn => sharpest.degrees + turn);
}
