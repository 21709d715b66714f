import { PassThrough, Readable } from 'node:stream';
import escapeXml from 'escape-html';
import { ZipFile } from 'yazl';
import { MINUTES_A_DAY, type Cell, type Sheet } from './sheet';
import { MAIN, SHEET_PATH, STYLE, XML, workbookParts } from './xlsx-parts';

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

const NEEDS_CARE = /[<>&_]|[^ -\ufffd]/;
const xmlText = (text: string) =>
  NEEDS_CARE.test(text) ? escapeXml(text.replace(NEEDS_CODE, coded)) : text;

const textOpening = (style: number) => `" s="${style}" t="inlineStr"><is><t>`;
const TEXT = textOpening(STYLE.text);
const HEADING = textOpening(STYLE.heading);
const TIME = `" s="${STYLE.time}"><v>`;

async function* sheetXml({ headings, batches }: Sheet) {
  const starts = headings.map((_, at) => `<c r="${columnName(at)}`);
  let lines = 0;
  function rowXml(row: Cell[], opening: string) {
    const line = String(++lines);
    let xml = `<row r="${line}">`;
    row.forEach((cell, at) => {
      if (!cell) return;
      xml +=
        typeof cell === 'string'
          ? `${starts[at]}${line}${opening}${xmlText(cell)}</t></is></c>`
          : `${starts[at]}${line}${TIME}${EPOCH_DAY + cell.minutes / MINUTES_A_DAY}</v></c>`;
    });
    return `${xml}</row>`;
  }

  yield `${XML}<worksheet xmlns="${MAIN}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols><col min="1" max="${headings.length}" width="${COLUMN_WIDTH}" customWidth="1"/></cols>
<sheetData>${rowXml(headings, HEADING)}`;
  for await (const rows of batches) {
    yield rows.map(row => rowXml(row, TEXT)).join('');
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
