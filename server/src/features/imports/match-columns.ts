import { check, phoneSchema, type ColumnKey } from '@anteroom/contract';
import { looksLikeAddress, meaningOf } from './headings';
import { LEAD_ROWS, type Sheet } from './sheet';

/** What each column holds, from left to right. */
export type Match = (ColumnKey | null)[];

/** The index of the row with the most known headings, or -1 if the list has none. */
export function findHeadings(sheet: Sheet) {
  const scores = sheet
    .slice(0, LEAD_ROWS)
    .map(({ cells }) =>
      cells.some(looksLikeAddress) ? 0 : cells.filter(meaningOf).length,
    );
  const best = Math.max(1, ...scores);
  const at = scores.indexOf(best);
  // One known word below people is a value, such as the company "Office", and no heading.
  const isAmongPeople =
    best === 1 &&
    sheet.slice(0, at).some(row => row.cells.some(looksLikeAddress));
  return isAmongPeople ? -1 : at;
}

export function matchByHeadings(headings: string[]): Match {
  const meanings = headings.map(meaningOf);
  return meanings.map(meaning => {
    if (!meaning) return null;
    const { key, rank } = meaning;
    const isOutranked = meanings.some(
      other => other?.key === key && other.rank < rank,
    );
    // Some people have only a mobile and others only a desk phone, so every phone column is read.
    return isOutranked && key !== 'phone' ? null : key;
  });
}

const isPhone = (cell: string) => !check(phoneSchema, cell).problems;
const isWords = (cell: string) => /^\p{L}[^@\d]*$/u.test(cell);
const isOneWord = (cell: string) => !cell.includes(' ');

/** For a list without headings: addresses and phones by their look, then the name, then the company. */
export function matchByContent(rows: Sheet, width: number): Match {
  const columns = Array.from({ length: width }, (_, index) =>
    rows.slice(0, LEAD_ROWS).flatMap(row => row.cells[index] || []),
  );
  const mostly = (fits: (cell: string) => boolean) =>
    columns.filter(
      cells =>
        cells.length > 0 && cells.filter(fits).length >= cells.length / 2,
    );

  const words = mostly(isWords);
  const [first = [], second = []] = words;
  const isSplitName =
    first.every(isOneWord) &&
    columns.indexOf(second) === columns.indexOf(first) + 1;
  const wordKeys: ColumnKey[] = isSplitName
    ? ['first_name', 'last_name', 'company']
    : ['full_name', 'company'];
  const [addresses] = mostly(looksLikeAddress);
  const [phones] = mostly(isPhone);

  return columns.map(cells => {
    if (cells === addresses) return 'email';
    return cells === phones
      ? 'phone'
      : (wordKeys[words.indexOf(cells)] ?? null);
  });
}
