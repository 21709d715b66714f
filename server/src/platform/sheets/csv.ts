import { Readable } from 'node:stream';
import { DAY, MINUTE } from '@anteroom/contract';
import { MINUTES_A_DAY, type Cell, type Sheet } from './sheet';

const BYTE_ORDER_MARK = '\ufeff';

// A spreadsheet would run a formula, also behind a full-width sign, and drop a number's leading zero or round it.
const MISREAD = /^(?:[=+\-@\t\r＝＋－＠]|0\d+$|\d{12,}$)/;
const NEEDS_QUOTES = /[",\r\n]/;

function textField(text: string) {
  const guarded = MISREAD.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(text)
    ? `"${guarded.replaceAll('"', '""')}"`
    : guarded;
}

const iso = (epochMs: number) => new Date(epochMs).toISOString();
const CLOCK = Array.from({ length: MINUTES_A_DAY }, (_, minute) =>
  iso(minute * MINUTE).slice(11, 16),
);

async function* chunksOf({ headings, batches }: Sheet) {
  // Wording every date anew would take longer than all the other cells.
  const dates: Record<number, string> = {};
  function fieldOf(cell: Cell) {
    if (!cell) return '';
    if (typeof cell === 'string') return textField(cell);
    const day = Math.floor(cell.minutes / MINUTES_A_DAY);
    const date = (dates[day] ??= iso(day * DAY).slice(0, 10));
    return `${date} ${CLOCK[cell.minutes - day * MINUTES_A_DAY]}`;
  }
  const lineOf = (row: Cell[]) => `${row.map(fieldOf).join()}\r\n`;

  yield BYTE_ORDER_MARK + lineOf(headings);
  for await (const rows of batches) yield rows.map(lineOf).join('');
}

export const writeCsv = (sheet: Sheet) =>
  Readable.from(chunksOf(sheet), { objectMode: false });
