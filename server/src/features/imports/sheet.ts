import { Refusal } from '../../platform/http';

const MOST_COLUMNS = 200;
/** What a cell of Excel can hold. */
const LONGEST_CELL = 32_767;

/** How many filled rows may stand above the people: titles, notes and the headings. */
export const LEAD_ROWS = 20;

export interface SheetRow {
  line: number;
  cells: string[];
}

/** The filled rows of a file or a paste. */
export type Sheet = SheetRow[];

export const listTooLong = (limit: number) =>
  new Refusal('list_too_long', { values: { limit } });

const tidy = (cell: string) =>
  cell
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .trim()
    // Exports write ="0201" and '+44 to keep a spreadsheet from reading a number.
    .replace(/^=?"(.*)"$|^'(?=[+\d])/, '$1')
    .normalize();

/** Adds a row unless it is empty, and stops a list that is already past its limit. */
export function addRow(sheet: Sheet, row: SheetRow, mostPeople: number) {
  const width = row.cells.findLastIndex(cell => cell.trim()) + 1;
  if (width === 0) return;
  if (width > MOST_COLUMNS) throw new Refusal('list_too_wide');
  if (row.cells.some(cell => cell.length > LONGEST_CELL)) {
    throw new Refusal('list_unreadable');
  }
  if (sheet.length >= mostPeople + LEAD_ROWS) throw listTooLong(mostPeople);
  sheet.push({ line: row.line, cells: row.cells.slice(0, width).map(tidy) });
}
