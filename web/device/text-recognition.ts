import type { TextRecognition } from '../../src/device';

// Imported on first use, so that recognition adds nothing to the first page load.
export const textRecognition: TextRecognition = {
  async prepare() {
    const { loadEngine } = await import('./recognition/engine');
    await loadEngine();
  },
  async recognise(photo, onProgress) {
    const { recognisePhoto } = await import('./recognition/recognise-photo');
    return recognisePhoto(photo.uri, onProgress);
  },
};
