import * as v from 'valibot';
import { check, fold, phoneSchema, type Problem } from '../core';
import { guestSchema } from '../invites';

export type Guest = v.InferOutput<typeof guestSchema>;

export interface GuestProblem {
  line: number;
  text: string;
  problem: Problem;
}

/** Two people may share an address, so only the same name at the same address is a repeat. */
export function withoutRepeats(guests: Guest[]) {
  const seen = new Set<string>();
  return guests.filter(({ email, full_name }) => {
    const key = `${email} ${fold(full_name)}`;
    return !seen.has(key) && seen.add(key);
  });
}

const addressesIn = (text: string) =>
  text.split(/[\s<>,;:"()]+/).filter(word => /.@./.test(word));

const unquoted = (text: string) =>
  text
    .trim()
    .replace(/^(["'])(.*)\1$/, '$2')
    .trim();

/** A spreadsheet's row is one guest; a mail's To line is many. */
function entriesOf(line: string) {
  const isToLine = line.includes('<') || addressesIn(line).length > 1;
  if (line.includes('\t') || !isToLine) return [line];
  return line.split(';').flatMap(part => {
    if (addressesIn(part).length < 2) return part;
    const entries = [''];
    for (const piece of part.split(/([\s,]+)/)) {
      entries[entries.length - 1] += piece;
      if (addressesIn(piece).length > 0) entries.push('');
    }
    return entries.map(entry => entry.replace(/^[\s,]+/, ''));
  });
}

const SUFFIX = /^(jr|sr|i{2,3}|iv|ph\.?d|m\.?d|esq)\.?$/i;

/** Directories write "Okafor, Amara". */
function givenNameFirst(name: string) {
  const [family, given, ...rest] = name.split(',').map(part => part.trim());
  return given && rest.length === 0 && !SUFFIX.test(given)
    ? `${given} ${family}`
    : name;
}

const nameFromAddress = (address: string) =>
  address
    .slice(0, address.indexOf('@'))
    .split(/[._]+/)
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');

function cellsOf(text: string, isRow: boolean) {
  const cells = isRow
    ? text.split('\t')
    : (text.match(/ ?"[^"]*"|[^,;]+/g) ?? []);
  return cells.map(unquoted).filter(cell => addressesIn(cell).length === 0);
}

const isWording = (cell: string) => /\p{L}/u.test(cell);
const isOneWord = (cell?: string) => !!cell && !cell.includes(' ');

function detailsOf(entry: string, address: string) {
  const isRow = entry.includes('\t');
  const at = entry.indexOf(address);
  const lead = entry.slice(0, at);
  const before = lead.endsWith('<')
    ? [givenNameFirst(unquoted(lead.slice(0, -1)))]
    : cellsOf(lead.trim().replace(/[(:–-]$/, ''), isRow);
  const cells = [
    ...before,
    ...cellsOf(entry.slice(at + address.length), isRow),
  ];

  const [first, second] = before.filter(isWording);
  // Two single words ahead of the address are a first and a last name.
  const nameCells = isOneWord(first) && isOneWord(second) ? 2 : 1;
  const wordings = cells.filter(isWording);
  const email = unquoted(address);
  return {
    email,
    full_name: wordings.slice(0, nameCells).join(' ') || nameFromAddress(email),
    company: wordings[nameCells],
    phone: cells.find(cell => v.is(phoneSchema, cell)),
  };
}

const HEADING = /\b(e-?)?mail|correo|ई-?मेल|ই-?মেই?ল/i;

/** Reads guests as people type or paste them. Whatever gives no guest is reported, never dropped. */
export function readGuestList(text: string) {
  const guests: Guest[] = [];
  const problems: GuestProblem[] = [];
  text.split(/\r\n?|\n/).forEach((written, index) => {
    const line = written
      .replace(/^ *(to|cc|bcc|para):/i, '')
      .replace(/mailto:/gi, '')
      // Mail programs give someone who has no name their address as one.
      .replace(/"[^"@\s]+@[^"\s]+" *</g, '<');
    for (const entry of entriesOf(line)) {
      const [address] = addressesIn(entry);
      const isFirst = guests.length + problems.length === 0;
      const isHeading =
        isFirst && !address && HEADING.test(entry) && !/\.\w/.test(entry);
      if (isHeading || !entry.trim()) continue;
      const guest = address && check(guestSchema, detailsOf(entry, address));
      if (guest && guest.value) guests.push(guest.value);
      else {
        const [problem = 'no_address'] = Object.values(
          guest ? guest.problems : {},
        );
        problems.push({ line: index + 1, text: entry.trim(), problem });
      }
    }
  });
  const distinct = withoutRepeats(guests);
  return {
    guests: distinct,
    problems,
    repeats: guests.length - distinct.length,
  };
}

export type GuestList = ReturnType<typeof readGuestList>;
