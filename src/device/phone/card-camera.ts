import {
  exists,
  ExternalDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import type { CardCamera } from '../card-camera';

// Enough pixels for a licence's barcode, and few enough to read quickly.
const LONGEST_SIDE = 2600;

/** Deletes every photo that the picker holds, including any left by an app that was ended mid-scan. */
export async function deleteCardPhotos(): Promise<void> {
  if (Platform.OS === 'ios') {
    return ImagePicker.clean();
  }
  // On Android the picker writes here, even when cancelled, and its own clean() looks elsewhere.
  const folder = `${ExternalDirectoryPath}/Pictures`;
  if (await exists(folder)) {
    await unlink(folder);
  }
}

const isCancellation = (error: unknown) =>
  error instanceof Object &&
  'code' in error &&
  error.code === 'E_PICKER_CANCELLED';

export const cardCamera: CardCamera = {
  async pick() {
    try {
      const { path } = await ImagePicker.openCamera({
        mediaType: 'photo',
        compressImageMaxWidth: LONGEST_SIDE,
        compressImageMaxHeight: LONGEST_SIDE,
        compressImageQuality: 0.9,
      });
      // iOS gives a bare path, and ML Kit needs an address.
      return {
        uri: path.replace(/^\//, 'file:///'),
        discard: deleteCardPhotos,
      };
    } catch (error) {
      await deleteCardPhotos();
      if (isCancellation(error)) {
        return undefined;
      }
      throw error;
    }
  },
};
