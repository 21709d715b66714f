import { digitsOf, wordsOf } from '../text/fold';
import type { Line } from '../text/layout';
import { asDigits, asLetters } from '../text/look-alikes';
import { labelled } from './labelled-values';
import { DOCUMENT_NUMBER, SHORT_NUMBER, STAFF_NUMBER } from './labels';

const DATE = /^\d\d?[./-]\d\d?[./-](?:\d\d|\d{4})$|^\d{4}[./-]\d\d[./-]\d\d$/;
const FIELD_NUMBER = /^(?:\d[a-d]\.?|\d\d?\.)$/;
const OTHER_NUMBER =
  /\b(?:phone|mobile|mob|tel|contact|house|flat|plot|door|h|audit|control|inventory|tax|vat|e-?mail)\b/;

// On a European licence 5 is its number. On an American one that is 4d, and 5 is a stock code marked DD.
const FIELD_5 = /(?:^| )5[.,]?(?= |$)(?! ?(?:dd|ref))|(?:^| )5\.(?=\w{6})/;
const FIELD_4D = /(?:^| )4 ?d\b\.?(?: ?[a-z]{2,3}\b)?/;

/** The number with which a text opens, in however many groups it is printed. */
function numberIn(text: string, leastLength: number): string | undefined {
  const words = wordsOf(text.replace(/ ?- ?(?=\d)/g, '-'));
  const groups: string[] = [];
  for (const [index, word] of words.entries()) {
    const group = word.replace(/[.,;|]+$/, '');
    const next = words[index + 1] ?? '';
    const isPrefix =
      index === 0 && /^[A-Z]{1,3}-?$/.test(group) && /^\d/.test(next);
    const opensField =
      FIELD_NUMBER.test(word) ||
      (/^\d\d?$/.test(word) && /^[A-Za-z]{3}/.test(next));
    if (
      !isPrefix &&
      (opensField ||
        DATE.test(group) ||
        !/^[A-Z\d][A-Z\d./*-]*$/i.test(group) ||
        !/\d/.test(group))
    ) {
      break;
    }
    groups.push(group);
  }
  const number = groups.join(' ');
  const fits =
    number.length >= leastLength &&
    number.length <= 24 &&
    digitsOf(number).length >= 2;
  return fits && !/[a-z]{2}/.test(number)
    ? number.toUpperCase().replace(/\dO+(?=\d)/g, asDigits)
    : undefined;
}

/** Numbers known by their shape, which also says where a look-alike is a letter and where a digit. */
const shapes: {
  issuer: RegExp;
  shape: RegExp;
  parts: ((text: string) => string)[];
}[] = [
  {
    issuer: /INCOME ?TAX|PERMANENT ACCOUNT/,
    shape: /\b([A-Z0158]{5})([\dOISBZ]{4})([A-Z01258])\b/,
    parts: [asLetters, asDigits, asLetters],
  },
  {
    // British licences: five characters of the surname, a coded birth date, initials and check characters.
    issuer: /DRIVING LICENCE|DVLA/,
    shape:
      /\b([A-Z015][A-Z0159]{4}) ?([\dOISB]{6}) ?([A-Z0159]{2})([\dOIS])([A-Z\d]{2})\b/,
    parts: [asLetters, asDigits, asLetters, asDigits, asLetters],
  },
  {
    issuer: /INDIA/,
    shape:
      /\b([A-Z]{2}[ -]?)([\dO]{2}[ -]?(?:19|2[0O])[\dO]{2}[ -]?[\dO]{7})\b/,
    parts: [asLetters, asDigits],
  },
  {
    issuer: /AADHAAR|GOVERNMENT OF INDIA/,
    shape: /(?:^|[^\d ]|[^\d] )([2-9]\d{3} \d{4} \d{4})(?! ?\d)/m,
    parts: [asDigits],
  },
];

function byShape(lines: Line[]): string | undefined {
  const text = lines
    .map(line => line.text)
    .join('\n')
    .toUpperCase();
  for (const { issuer, shape, parts } of shapes) {
    const match = issuer.test(text) ? shape.exec(text) : null;
    if (match && digitsOf(match[0]).length >= 3) {
      return parts
        .map((repair, index) => repair(match[index + 1] ?? ''))
        .join('');
    }
  }
  return undefined;
}

function byLabel(
  lines: Line[],
  labels: RegExp[],
  leastLength: number,
): string | undefined {
  return labels
    .map(
      label =>
        labelled(
          lines,
          label,
          text => numberIn(text, leastLength),
          OTHER_NUMBER,
        )?.value,
    )
    .find(Boolean);
}

/** A number with a line to itself, if there is only one such. */
function standingAlone(lines: Line[]): string | undefined {
  const numbers = new Set(
    lines.map(line => line.text).filter(text => numberIn(text, 7) === text),
  );
  return numbers.size === 1 ? [...numbers][0] : undefined;
}

// A licence may also carry a card number, which changes at each renewal.
const LICENCE_NUMBER = /licen[cs]e (?:no|number)\b/;

export const documentNumber = (lines: Line[]) =>
  byShape(lines) ??
  byLabel(
    lines,
    [
      LICENCE_NUMBER,
      DOCUMENT_NUMBER,
      /\bdl(?![a-z])/,
      FIELD_5,
      FIELD_4D,
      SHORT_NUMBER,
    ],
    6,
  ) ??
  standingAlone(lines);

export const staffNumber = (lines: Line[]) =>
  byLabel(lines, [STAFF_NUMBER, DOCUMENT_NUMBER, SHORT_NUMBER], 3) ??
  standingAlone(lines);
