import { states } from 'mrz';
import { digitsOf } from '../text/fold';
import { asDigits, asLetters } from '../text/look-alikes';

/** A machine-readable zone, cut into the parts that are repaired apart. */
export interface Zone {
  /** "FAMILY<<GIVEN<NAMES" and its filler, as recognised. */
  names: string;
  /** The document's number as recognised, without its check digit. */
  number: string;
  /** Whether letters stand in its dates, which hold only digits. */
  isGarbled: boolean;
  /** The zone's rows at their exact lengths, with this number in its place. */
  rowsWith(number: string): string[];
}

// Either the sex is legible or the dates are possible ones, so one misread character doesn't hide a zone.
const DATES =
  /^\d{7}[MF]\d{7}|^[\d<]{2}[01<][\d<][0-3<][\d<].\D\d\d[01]\d[0-3]\d/;

const fit = (row: string, length: number) =>
  row.padEnd(length, '<').slice(0, length);

/** A whole zone may come as one line, with spaces between its rows. */
const splitRows = (text: string) =>
  /\S{28} \S{28}/.test(text) ? text.split(' ') : [text];

function toRow(text: string): string {
  return text
    .replace(/^[^\p{L}\d<]+/u, '')
    .replace(/«/g, '<<')
    .replace(/[‹＜〈く({>]/g, '<')
    .replace(/[|![\]]|l(?![a-z])/g, 'I')
    .replace(/\$/g, 'S')
    .toUpperCase()
    .replace(/[^A-Z\d<]/g, '');
}

/** Letters amid or in place of filler are filler. */
const restoreFiller = (text: string) =>
  text.replace(/<[<KLC]*[<K]|K{2,}<*/g, run => '<'.repeat(run.length));

const asCheckDigit = (text: string) => asDigits(text).replace(/[KC]/, '<');

const withLastDigit = (row: string) =>
  row.slice(0, -1) + asCheckDigit(row.slice(-1));

/** Where birth date, sex and expiry date stand in a row: the one pattern that every layout shares. */
function findDates(row: string, usualStart: number): number | undefined {
  return [0, 1, -1, 2, -2, 3, 4]
    .map(shift => usualStart + shift)
    .find(start => {
      const dates = row.slice(start, start + 15);
      return (
        start >= 0 && digitsOf(dates).length >= 3 && DATES.test(asDigits(dates))
      );
    });
}

const hasGarbledDates = (row: string, start: number) =>
  /[A-Z].*[A-Z]/.test(row.slice(start, start + 15));

function datesAt(row: string, start: number): string {
  const dates = fit(asDigits(row.slice(start, start + 15)), 15);
  return (
    dates.slice(0, 7) + dates.charAt(7).replace(/[^MF]/, '<') + dates.slice(8)
  );
}

const isState = (code: string) =>
  asLetters(code).replace(/[<K]{2}$/, '') in states;

/** Drops specks before the document code, and puts back a lost filler after it. */
function fromDocumentCode(row: string): string {
  const start = [0, 1, 2, 3].find(
    at =>
      /[PVIAC1]/.test(row.charAt(at)) &&
      (row[at + 1] === '<' || isState(row.slice(at + 2, at + 5))),
  );
  if (start !== 0 && isState(row.slice(1, 4))) {
    return `${row.charAt(0)}<${row.slice(1)}`;
  }
  return row.slice(start);
}

const looksLikeNames = (row: string) => row.length >= 8 && /<|KKK/.test(row);

/** Passports, visas and larger ID cards: names above, number and dates below. */
function twoRowZone(above: string, row: string): Zone | undefined {
  const start = findDates(row, 13);
  // The nationality stands before the dates.
  if (start === undefined || /\d{3}/.test(row.slice(start - 3, start))) {
    return undefined;
  }
  const checkAt = start - 4;
  const rest = restoreFiller(row.slice(start + 15));
  const length = rest.length > 11 ? 44 : 36;
  const tail = withLastDigit(fit(rest, length - 28));
  const afterNumber =
    asCheckDigit(row.charAt(checkAt)) +
    row.slice(start - 3, start) +
    datesAt(row, start) +
    tail;
  return {
    names: looksLikeNames(above) ? fromDocumentCode(above).slice(5) : '',
    number: row.slice(Math.max(0, checkAt - 9), checkAt),
    isGarbled: hasGarbledDates(row, start),
    rowsWith: number => [fit('P', length), fit(number, 9) + afterNumber],
  };
}

/** ID cards the size of a bank card: number, dates and names in a row each. */
function threeRowZone(
  above: string,
  row: string,
  below: string,
): Zone | undefined {
  const start = findDates(row, 0);
  if (start === undefined || !/<|KKK/.test(above + row + below)) {
    return undefined;
  }
  const top = fromDocumentCode(above);
  const check = asCheckDigit(top.charAt(14));
  const optional = restoreFiller(top.slice(15));
  // A number of over nine characters runs on after a filler, and ends with its check digit.
  const [overflow = ''] = check === '<' ? optional.split('<') : [];
  const afterNumber =
    asCheckDigit(overflow.slice(-1)) + optional.slice(overflow.length);
  return {
    names: looksLikeNames(below) ? below : '',
    number: top.slice(5, 14) + overflow.slice(0, -1),
    isGarbled: hasGarbledDates(row, start),
    rowsWith: number => [
      fit(
        fit(top, 5) + fit(number, 9) + check + number.slice(9) + afterNumber,
        30,
      ),
      withLastDigit(
        fit(datesAt(row, start) + restoreFiller(row.slice(start + 15)), 30),
      ),
      fit('', 30),
    ],
  };
}

/** French ID cards issued until 2021: the family name above, the given names after the number. */
function frenchZone(above: string, row: string): Zone | undefined {
  const top = fromDocumentCode(above);
  if (
    !asLetters(top).startsWith('IDFRA') ||
    !/\d{7}[MF]/.test(asDigits(row.slice(22)))
  ) {
    return undefined;
  }
  const [family] = restoreFiller(top.slice(5, 30)).split('<<');
  const given = row
    .slice(13)
    .replace(/.{7}[MF].?$/, '')
    .slice(0, 14)
    .replace(/<<(?=[A-Z]{2})/g, '<');
  return {
    names: `${family}<<${given}`,
    number: row.slice(0, 12),
    isGarbled: false,
    rowsWith: number => [
      fit(`IDFRA${top.slice(5)}`, 36),
      fit(fit(number, 12) + row.slice(12), 36),
    ],
  };
}

/** Swiss driving licences, whose zone has no expiry date and no check digits. */
function swissZone(row: string, below: string): Zone | undefined {
  if (!/^FACHE\d{12}/.test(row.slice(0, 5) + asDigits(row.slice(5)))) {
    return undefined;
  }
  return {
    names: below,
    number: asDigits(row.slice(5, 17)),
    isGarbled: false,
    rowsWith: number => [fit('', 9), fit(`FACHE${number}`, 30), fit('', 30)],
  };
}

export function findZone(texts: string[]): Zone | undefined {
  const rows = texts
    .flatMap(splitRows)
    .map(toRow)
    .filter(row => row.length >= 15 || row.includes('<<'));
  for (const [index, row] of rows.entries()) {
    const above = rows[index - 1] ?? '';
    const below = rows[index + 1] ?? '';
    const zone =
      swissZone(row, below) ??
      frenchZone(above, row) ??
      twoRowZone(above, row) ??
      threeRowZone(above, row, below);
    if (zone) {
      return zone;
    }
  }
  return undefined;
}
