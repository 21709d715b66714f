import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

async function compress(file: string, isEntry: boolean) {
  // Quality 10 takes several times as long, so only what every visit waits for gets it.
  const params = { [constants.BROTLI_PARAM_QUALITY]: isEntry ? 10 : 9 };
  const content = await readFile(file);
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(content, { params }),
  );
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

/** Writes compressed copies, which the server sends as they are. */
export const precompress: Plugin = {
  name: 'precompress',
  async writeBundle({ dir = '' }, bundle) {
    await Promise.all(
      Object.values(bundle)
        .filter(file => /\.(js|css|wasm)$/.test(file.fileName))
        .map(file =>
          compress(
            join(dir, file.fileName),
            file.type === 'chunk' && file.isEntry,
          ),
        ),
    );
  },
};
