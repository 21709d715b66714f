import type { Word } from 'tesseract.js';
import type { RecognisedLine, Recognition } from '../../../src/device';
import { decodeBarcodes } from '../barcode-decoder';
import { forgetPicture, recogniseWords } from './engine';
import { levelled, pixelsOf, toGreys } from './greys';
import { inkOf } from './ink';
import { textAngles } from './text-angle';
import { legibility, trustedLines } from './trusted-lines';

// Longest sides, in pixels. A licence's barcode needs more than its text does.
const TEXT_SIDE = 1600;
const BARCODE_SIDE = 2400;

/** Tries each way up until one reads well, as the engine reads only upright text. */
async function readText(
  image: HTMLImageElement,
  onProgress: (share: number) => void,
): Promise<RecognisedLine[]> {
  const ink = inkOf(toGreys(pixelsOf(image, TEXT_SIDE)));
  let clearest: { lines: Word[][]; letters: number } = {
    lines: [],
    letters: 0,
  };
  try {
    for (const [index, degrees] of textAngles(ink).entries()) {
      onProgress(1 - 0.5 ** (index + 1));
      const lines = await recogniseWords(levelled(ink, degrees));
      const { letters, share } = legibility(lines);
      if (letters > clearest.letters) {
        clearest = { lines, letters };
      }
      if (letters >= 20 && share >= 0.45) {
        break;
      }
    }
  } finally {
    await forgetPicture();
  }
  return trustedLines(clearest.lines);
}

export async function recognisePhoto(
  uri: string,
  onProgress: (share: number) => void,
): Promise<Recognition> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const side = Math.min(
    BARCODE_SIDE,
    Math.max(image.naturalWidth, image.naturalHeight),
  );
  const [lines, barcodes] = await Promise.all([
    readText(image, onProgress),
    decodeBarcodes(pixelsOf(image, side), ['PDF417', 'QRCode']),
  ]);
  return { lines, barcodes };
}
