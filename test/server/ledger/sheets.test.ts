import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { arrayBuffer, text } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { writeCsv } from '../../../server/src/platform/sheets/csv';
import { writeXlsx } from '../../../server/src/platform/sheets/xlsx';
import { readCsv, readXlsx } from '../../support/sheets';

const top = { title: 'Sheet', headings: ['Text'] };

describe.each([
  ['CSV', writeCsv],
  ['XLSX', writeXlsx],
])('%s', (_format, write) => {
  test('fails, and does not end as a shorter file, when its rows fail', async () => {
    async function* batches() {
      yield [['one']];
      throw new Error('Connection lost');
    }
    await expect(
      arrayBuffer(write({ ...top, batches: batches() })),
    ).rejects.toThrow('Connection lost');
  });

  test('stops reading rows when the reader leaves', async () => {
    let stopped = false;
    async function* batches() {
      try {
        for (;;) yield [[randomBytes(20_000).toString('hex')]];
      } finally {
        stopped = true;
      }
    }
    const file = write({ ...top, batches: batches() });
    let received = 0;
    file.on(
      'data',
      chunk => (received += chunk.length) > 100_000 && file.destroy(),
    );
    await once(file, 'close');
    await expect.poll(() => stopped).toBe(true);
  });
});

test('XLSX keeps cells in their columns past Z', async () => {
  const headings = Array.from({ length: 60 }, (_, at) => `Field ${at}`);
  const row = headings.map((_, at) => (at % 26 === 0 ? `Answer ${at}` : null));
  const file = writeXlsx({ ...top, headings, batches: [[row]] });
  expect((await readXlsx(await arrayBuffer(file))).rows).toEqual([
    headings,
    row,
  ]);
});

test('CSV gives any text back to an independent reader, and none as a formula', async () => {
  const unit = fc.constantFrom(...'a0"\',; \t\r\n=+-@＝李');
  const row = fc.array(fc.string({ unit }), { minLength: 3, maxLength: 3 });
  const headings = ['A', 'B', 'C'];
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1 }), async rows => {
      const file = writeCsv({ ...top, headings, batches: [rows] });
      const read = readCsv(await text(file)).slice(1);
      expect(read).toEqual(
        rows.map(cells =>
          cells.map(cell => expect.toBeOneOf([cell, `'${cell}`])),
        ),
      );
      expect(read.flat().filter(cell => /^[=+\-@\t\r＝]/.test(cell))).toEqual(
        [],
      );
    }),
    { seed: 20270108, numRuns: 200 },
  );
});
