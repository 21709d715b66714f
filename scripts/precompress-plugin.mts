import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

// The two highest qualities take many times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file: string) {
  const content = await readFile(file);
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(content, BROTLI),
  );
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

/** Writes compressed copies, which the server sends as they are. */
export const precompress: Plugin = {
  name: 'precompress',
  async writeBundle({ dir = '' }, bundle) {
    await Promise.all(
      Object.keys(bundle)
        .filter(file => /\.(js|css|wasm)$/.test(file))
        .map(file => compress(join(dir, file))),
    );
  },
};
