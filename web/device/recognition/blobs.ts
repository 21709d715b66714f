import type { Greys } from './greys';

/** Whitens the patch of dark pixels that reaches `start`, and returns where they were. */
export function eraseBlob(
  { width, values }: Greys,
  start: number,
  darkerThan: number,
): number[] {
  const blob: number[] = [];
  const take = (at: number) => {
    if ((values[at] ?? 255) < darkerThan) {
      values[at] = 255;
      blob.push(at);
    }
  };
  take(start);
  for (const at of blob) {
    take(at - 1);
    take(at + 1);
    take(at - width);
    take(at + width);
  }
  return blob;
}
