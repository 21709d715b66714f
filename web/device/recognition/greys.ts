/** A picture with one value a pixel, from 0 for black to 255 for white. */
export interface Greys {
  width: number;
  height: number;
  values: Uint8Array<ArrayBuffer>;
}

/** The picture's pixels, scaled so that its longer side has this length. */
export function pixelsOf(
  image: HTMLImageElement,
  longestSide: number,
): ImageData {
  const scale = longestSide / Math.max(image.naturalWidth, image.naturalHeight);
  const width = Math.ceil(image.naturalWidth * scale);
  const height = Math.ceil(image.naturalHeight * scale);
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error('The picture could not be drawn');
  }
  // Transparent pixels would otherwise count as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}

export function toGreys({ width, height, data }: ImageData): Greys {
  const values = new Uint8Array(width * height);
  for (let at = 0; at < values.length; at++) {
    values[at] =
      0.3 * (data[4 * at] ?? 0) +
      0.59 * (data[4 * at + 1] ?? 0) +
      0.11 * (data[4 * at + 2] ?? 0);
  }
  return { width, height, values };
}

/** The value between pixels; outside the picture, that of its nearest edge. */
export function sample(
  { width, height, values }: Greys,
  x: number,
  y: number,
): number {
  const column = Math.max(0, Math.min(width - 1.001, x));
  const row = Math.max(0, Math.min(height - 1.001, y));
  const left = Math.floor(column);
  const top = Math.floor(row);
  const across = column - left;
  const at = top * width + left;
  const upper =
    (values[at] ?? 0) * (1 - across) + (values[at + 1] ?? 0) * across;
  const lower =
    (values[at + width] ?? 0) * (1 - across) +
    (values[at + width + 1] ?? 0) * across;
  return upper + (lower - upper) * (row - top);
}

/** The picture on a white page, turned so that lines at this clockwise angle lie level. */
export function levelled(picture: Greys, degrees: number): Greys {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const width = Math.round(
    picture.width * Math.abs(cos) + picture.height * Math.abs(sin),
  );
  const height = Math.round(
    picture.width * Math.abs(sin) + picture.height * Math.abs(cos),
  );
  const values = new Uint8Array(width * height).fill(255);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x =
        (column - width / 2) * cos -
        (row - height / 2) * sin +
        picture.width / 2;
      const y =
        (column - width / 2) * sin +
        (row - height / 2) * cos +
        picture.height / 2;
      if (x >= 0 && y >= 0 && x < picture.width && y < picture.height) {
        values[row * width + column] = sample(picture, x, y);
      }
    }
  }
  return { width, height, values };
}
