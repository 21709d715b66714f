import { meaningOf } from './headings';
import { readDelimited } from './read-delimited';
import { addRow, type Sheet } from './sheet';

// Two addresses on one line, or one with a name in front: `Ann Lee <ann@…>`, `Ann Lee ann@…`.
const RECIPIENTS = /@[^@\n]{0,500}@|<[^<>@\s]{1,64}@|[^\s,;|] [^\s,;|@]{1,64}@/;

const END_OF_ADDRESS = />|@[^\s,;<>"@]{1,255}(?![^\s,;]| <)/g;

/** A recipient's name and address. A mail parser would drop a mistyped one, which must be shown. */
function cellsOf(recipient: string) {
  const [named = '', bracketed] = recipient.split(/[<>]/);
  const words = named.split(' ');
  const address = bracketed ?? (named.includes('@') ? words.pop() : '') ?? '';
  const name = words.join(' ').replace(/^[,"' ]{1,5}|[,"' ]{1,5}$/g, '');
  // Outlook repeats the address where it knows no name.
  return [name.includes('@') ? '' : name, address];
}

function readRecipients(text: string, mostPeople: number) {
  const sheet: Sheet = [{ line: 0, cells: ['name', 'email'] }];
  const recipients = text
    .replace(/,/g, ', ')
    .replace(/\s+/g, gap => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .replace(/^ ?(to|cc|bcc):/gim, '')
    .replace(/\n</g, ' <')
    .replace(END_OF_ADDRESS, '$&;')
    .split(/[;\n]/);
  for (const recipient of recipients) {
    addRow(
      sheet,
      { line: sheet.length, cells: cellsOf(recipient.trim()) },
      mostPeople,
    );
  }
  return sheet;
}

function isTable(text: string) {
  const [firstLine = ''] = text.trimStart().split('\n', 1);
  const hasHeadings =
    !firstLine.includes('@') && firstLine.split(/[,;|]/).some(meaningOf);
  return /\S\t/.test(text) || hasHeadings || !RECIPIENTS.test(text);
}

/** The rows of a paste: a mail's To line, cells of a spreadsheet, or a person a line. */
export const readPasted = (text: string, mostPeople: number) =>
  (isTable(text) ? readDelimited : readRecipients)(text, mostPeople);
