import { loadImage } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

export async function barcodesInPhoto(uri: string): Promise<string[]> {
  const image = await loadImage({ filePath: uri.replace('file://', '') });
  const scanner = createBarcodeScanner({
    barcodeFormats: ['pdf-417', 'qr-code'],
  });
  try {
    const codes = await scanner.scanCodesInImageAsync(image);
    return codes.flatMap(code => code.rawValue ?? []);
  } finally {
    image.dispose();
    scanner.dispose();
  }
}
