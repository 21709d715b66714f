import type { CardPhoto } from '../../src/device';

/** A photo that lives only in this page's memory. */
export function photoOf(picture: Blob): CardPhoto {
  const uri = URL.createObjectURL(picture);
  return { uri, discard: async () => URL.revokeObjectURL(uri) };
}
