import type { CardPhoto, TextRecognition } from '../../device';
import type { Reading } from './reading';
import { readDocument } from './read-document';

/** Reads a photo and deletes it, whether or not it could be read. */
export async function scanPhoto(
  photo: CardPhoto,
  engine: TextRecognition,
  onProgress: (share: number) => void,
): Promise<Reading> {
  try {
    return readDocument(await engine.recognise(photo, onProgress));
  } finally {
    await photo.discard();
  }
}
