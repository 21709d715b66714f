import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrViewfinderProps } from '../barcode-camera';

// A new array would make a new output, and restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({
  onCode,
  onFailure,
}: QrViewfinderProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) onCode(rawValue);
      }
    },
    onError: onFailure,
  });
}
