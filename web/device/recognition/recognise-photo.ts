import type { RecognisedLine, Recognition } from '../../../src/device';
import { decodeBarcodes } from '../barcode-decoder';
import { forgetPicture, recogniseWords, type Word } from './engine';
import { liftFillers, withFillers } from './fillers';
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
      const upright = levelled(ink, degrees);
      const fillers = liftFillers(upright);
      const lines = withFillers(await recogniseWords(upright), fillers);
      const { letters, share } = legibility(lines);
      // Fillers point left only when a zone is the right way up.
      const isUpright = fillers.length > 0 || (letters >= 20 && share >= 0.45);
      if (isUpright || letters > clearest.letters) {
        clearest = { lines, letters };
      }
      if (isUpright) {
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
