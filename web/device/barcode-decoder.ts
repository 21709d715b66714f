import type { ReaderOptions } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Without this the library fetches its WebAssembly from a CDN.
const overrides = { locateFile: () => wasmUrl };

/** The text of each code in a picture. The decoder loads on the first call. */
export async function decodeBarcodes(
  picture: ImageData,
  formats: ReaderOptions['formats'],
): Promise<string[]> {
  const { prepareZXingModule, readBarcodes } =
    await import('zxing-wasm/reader');
  prepareZXingModule({ overrides });
  // 'Plain' keeps the control characters that separate a licence's fields.
  const codes = await readBarcodes(picture, { formats, textMode: 'Plain' });
  return codes.map(code => code.text);
}
