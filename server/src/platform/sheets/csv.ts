import { Readable } from 'node:stream';
import { MINUTE } from '@anteroom/contract';
import { stringify } from 'csv-stringify/sync';
import type { Cell, Sheet } from './sheet';

// A spreadsheet would drop the leading zero of such a number, or round it.
const FRAGILE_NUMBER = /^(0\d+|\d{12,})$/;

function textOf(cell: Cell) {
  if (cell === null) return '';
  if (typeof cell === 'string') {
    return FRAGILE_NUMBER.test(cell) ? `'${cell}` : cell;
  }
  const iso = new Date(cell.minutes * MINUTE).toISOString();
  return `${iso.slice(0, 10)} ${iso.slice(11, 16)}`;
}

const linesOf = (rows: Cell[][], bom = false) =>
  stringify(
    rows.map(row => row.map(textOf)),
    {
      bom,
      record_delimiter: 'windows',
      quote_record_delimiter: true,
      escape_formulas: true,
    },
  );

async function* chunksOf({ headings, batches }: Sheet) {
  yield linesOf([headings], true);
  for await (const rows of batches) yield linesOf(rows);
}

export const writeCsv = (sheet: Sheet) =>
  Readable.from(chunksOf(sheet), { objectMode: false });
