import MlKitText from '@react-native-ml-kit/text-recognition';
import type { TextRecognition } from '../text-recognition';
import { barcodesInPhoto } from './photo-barcodes';

export const textRecognition: TextRecognition = {
  async recognise({ uri }) {
    const [{ blocks }, barcodes] = await Promise.all([
      MlKitText.recognize(uri),
      barcodesInPhoto(uri),
    ]);
    return {
      lines: blocks
        .flatMap(block => block.lines)
        .map(({ text, frame }) => ({ text, box: frame })),
      barcodes,
    };
  },
};
