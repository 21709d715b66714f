import { useCallback } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrViewfinderProps } from '../barcode-camera';

// A new array would make a new output, and restart the camera.
const TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads codes itself. */
export function useQrOutput({ onCode }: QrViewfinderProps): CameraOutput {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) => {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) onCode(value);
      }
    },
    [onCode],
  );
  return useObjectOutput({ types: TYPES, onObjectsScanned });
}
