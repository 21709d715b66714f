import { PassThrough, Readable } from 'node:stream';
import escapeXml from 'escape-html';
import { ZipFile } from 'yazl';
import type { Cell, Sheet } from './sheet';
import { MAIN, SHEET_PATH, STYLE, XML, workbookParts } from './xlsx-parts';

const MINUTES_A_DAY = 24 * 60;
/** The number that Excel gives 1 January 1970. */
const EPOCH_DAY = 25_569;
const COLUMN_WIDTH = 22;

const columnName = (at: number): string =>
  (at < 26 ? '' : columnName(Math.floor(at / 26) - 1)) +
  String.fromCharCode(65 + (at % 26));

// Excel reads `_x000D_` as one character. That carries what XML cannot, and text that looks so needs it for its own `_`.
const NEEDS_CODE = /_(?=x[\da-f]{4}_)|[^\t\n -\ufffd]/gi;
const coded = (character: string) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

function cellXml(cell: Cell, place: string, textStyle: number) {
  if (!cell) return '';
  return typeof cell === 'string'
    ? `<c r="${place}" s="${textStyle}" t="inlineStr"><is><t>${escapeXml(cell.replace(NEEDS_CODE, coded))}</t></is></c>`
    : `<c r="${place}" s="${STYLE.time}"><v>${EPOCH_DAY + cell.minutes / MINUTES_A_DAY}</v></c>`;
}

async function* sheetXml({ headings, batches }: Sheet) {
  const columns = headings.map((_, at) => columnName(at));
  let line = 0;
  function rowXml(row: Cell[], textStyle: number) {
    let xml = `<row r="${++line}">`;
    row.forEach((cell, at) => {
      xml += cellXml(cell, `${columns[at]}${line}`, textStyle);
    });
    return `${xml}</row>`;
  }

  yield `${XML}<worksheet xmlns="${MAIN}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols><col min="1" max="${columns.length}" width="${COLUMN_WIDTH}" customWidth="1"/></cols>
<sheetData>${rowXml(headings, STYLE.heading)}`;
  for await (const rows of batches) {
    yield rows.map(row => rowXml(row, STYLE.text)).join('');
  }
  yield '</sheetData></worksheet>';
}

export function writeXlsx(sheet: Sheet): Readable {
  const zip = new ZipFile();
  for (const [path, xml] of Object.entries(workbookParts(sheet.title))) {
    zip.addBuffer(Buffer.from(XML + xml), path);
  }
  const rows = Readable.from(sheetXml(sheet), { objectMode: false });
  zip.addReadStream(rows, SHEET_PATH, { compressionLevel: 1 });
  zip.end();

  // yazl passes on neither a failure of the rows nor the reader's leaving.
  const file = zip.outputStream.pipe(new PassThrough());
  rows.on('error', error => file.destroy(error));
  zip.on('error', error => file.destroy(error));
  return file.on('close', () => rows.destroy());
}
