import Papa from 'papaparse';
import { Refusal } from '../../platform/http';
import { looksLikeAddress, meaningOf } from './headings';
import { addRow, type Sheet } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const OPENING_CHARACTERS = 10_000;

/** The delimiter that sets the most headings and addresses apart. Counting columns is misled by a title row, or by "Lee, Ann". */
function delimiterOf(text: string) {
  const opening = text.slice(0, OPENING_CHARACTERS);
  const scores = DELIMITERS.map(
    delimiter =>
      Papa.parse<string[]>(opening, { delimiter })
        .data.flat()
        .filter(cell => looksLikeAddress(cell) || meaningOf(cell)).length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export function readDelimited(given: string, mostPeople: number): Sheet {
  if (given.includes('\0')) throw new Refusal('list_unreadable');
  const text = given.replace(/\r\n?/g, '\n').trimEnd();
  const sheet: Sheet = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    newline: '\n',
    step({ data: cells, errors }) {
      line += 1;
      // An open quote swallows the rows below it, which would lose people in silence.
      if (errors.length > 0)
        throw new Refusal('list_bad_quote', { values: { line } });
      addRow(sheet, { line, cells }, mostPeople);
    },
  });
  return sheet;
}
