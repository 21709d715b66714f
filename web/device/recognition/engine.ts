import languageUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import {
  createWorker,
  OEM,
  PSM,
  type Word as FullWord,
  type Worker,
} from 'tesseract.js';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import type { Greys } from './greys';

export type Word = Pick<FullWord, 'text' | 'confidence' | 'bbox'>;

let engine: Promise<Worker> | undefined;

async function start(): Promise<Worker> {
  // A failed download of the language reaches only the error handler.
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      // Any path left unset is fetched from a CDN.
      workerPath,
      corePath,
      langPath: languageUrl.slice(0, languageUrl.lastIndexOf('/')),
      workerBlobURL: false,
      cacheMethod: 'none',
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

/** Starts the engine once; after a failure the next call tries again. */
export function loadEngine(): Promise<Worker> {
  engine ??= start().catch((error: unknown) => {
    engine = undefined;
    throw error;
  });
  return engine;
}

// A portable greymap is the pixels behind a header, so it takes no time to encode.
const toFile = ({ width, height, values }: Greys) =>
  new Blob([`P5 ${width} ${height} 255\n`, values]);

/** The words of each line of dark, upright text. */
export async function recogniseWords(picture: Greys): Promise<Word[][]> {
  const worker = await loadEngine();
  const { data } = await worker.recognize(
    toFile(picture),
    {},
    { blocks: true, text: false },
  );
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(line => line.words);
}

/** The engine holds its last picture until it is given another. */
export const forgetPicture = () =>
  recogniseWords({
    width: 16,
    height: 16,
    values: new Uint8Array(256).fill(255),
  });
