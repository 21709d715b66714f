import { buffer } from 'node:stream/consumers';
import { LIST_LIMITS } from '@anteroom/contract';
import { zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import yauzl from 'yauzl';
import { Refusal } from '../../platform/http';
import { meaningOf } from './headings';
import { LEAD_ROWS, addRow, listTooLong, type Sheet } from './sheet';

const MOST_UNPACKED_BYTES = 50 * 1024 * 1024;
const MOST_CELLS = 5_000_000;
/** The reader holds every row at once, so a sheet far past any list's limit is not given to it. */
const MOST_FILLED_ROWS = 2 * LIST_LIMITS.staff;

const FILLED_CELL = /\sr="([A-Z]+)(\d+)"[^<>]{0,200}(?<!\/)>/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills the whole rectangle up to a sheet's farthest value. */
function measure(xml: string) {
  let columns = 0;
  let rows = 0;
  let filledRows = 0;
  for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL)) {
    columns = Math.max(columns, columnNumber(letters));
    if (Number(digits) > rows) filledRows += 1;
    rows = Math.max(rows, Number(digits));
  }
  return { cellsSpanned: columns * rows, filledRows };
}

/** The workbook with only parts that were measured, since the reader itself unpacks without any limit. */
async function withinLimits(bytes: Buffer, mostPeople: number) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const parts: Record<string, Buffer> = {};
  let size = 0;
  let cells = 0;
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    // yauzl fails a part that unpacks to more than it declares.
    size += entry.uncompressedSize;
    if (size > MOST_UNPACKED_BYTES) throw new Refusal('workbook_too_large');
    const part = await buffer(await zip.openReadStreamPromise(entry));
    const { cellsSpanned, filledRows } = measure(part.toString('latin1'));
    if (filledRows > MOST_FILLED_ROWS) throw listTooLong(mostPeople);
    cells += cellsSpanned;
    if (cells > MOST_CELLS) throw new Refusal('workbook_too_large');
    parts[entry.fileName] = part;
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

const hasEmailHeading = (rows: unknown[][]) =>
  rows
    .slice(0, LEAD_ROWS)
    .flat()
    .some(cell => meaningOf(String(cell))?.key === 'email');

/** The first sheet that lists people, which may come after a cover sheet. */
export async function readWorkbook(bytes: Buffer, mostPeople: number) {
  const tabs = await withinLimits(bytes, mostPeople)
    .then(workbook => readSheets(workbook))
    .catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal('list_unreadable');
    });
  const filled = tabs.map(tab => tab.data).filter(rows => rows.length > 0);
  const sheet: Sheet = [];
  (filled.find(hasEmailHeading) ?? filled[0])?.forEach((values, index) => {
    const cells = values.map(value => String(value ?? ''));
    addRow(sheet, { line: index + 1, cells }, mostPeople);
  });
  return sheet;
}
