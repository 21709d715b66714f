import type { ColumnKey, ListColumn } from '@anteroom/contract';
import { Refusal } from '../../platform/http';
import {
  findHeadings,
  matchByContent,
  matchByHeadings,
  type Match,
} from './match-columns';
import { listTooLong, type Sheet, type SheetRow } from './sheet';

/** One row's cells, by what they hold. An empty cell is absent. */
export type Listed = Partial<Record<ColumnKey, string>> & { line: number };

interface Reading {
  keys: readonly ColumnKey[];
  mostPeople: number;
  /** The user's own match, in place of ours. */
  chosen?: Match;
}

/** A cell as a reply shows it back. */
export const excerpt = (cell = '') => cell.slice(0, 100);

function toListed({ line, cells }: SheetRow, columns: ListColumn[]) {
  const listed: Listed = { line };
  cells.forEach((cell, index) => {
    const key = columns[index]?.key;
    if (key && cell) listed[key] ??= cell;
  });
  return listed;
}

/** Finds a sheet's headings, and reads the rows below them. */
export function listPeople(
  sheet: Sheet,
  { keys, mostPeople, chosen }: Reading,
) {
  const at = findHeadings(sheet);
  const headings = sheet[at]?.cells ?? [];
  // A report repeats its headings on every page.
  const rows = sheet
    .slice(at + 1)
    .filter(row => row.cells.join() !== headings.join());
  if (rows.length === 0) throw new Refusal('list_empty');
  if (rows.length > mostPeople) throw listTooLong(mostPeople);

  const width = Math.max(headings.length, ...rows.map(row => row.cells.length));
  const match =
    chosen ??
    (at < 0 ? matchByContent(rows, width) : matchByHeadings(headings));
  const columns = Array.from({ length: width }, (_, index) => ({
    heading: excerpt(headings[index]),
    example: excerpt(rows.find(row => row.cells[index])?.cells[index]),
    key: keys.find(key => key === match[index]) ?? null,
  }));
  return { columns, people: rows.map(row => toListed(row, columns)) };
}
