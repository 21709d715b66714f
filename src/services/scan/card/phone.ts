import { digitsOf, foldInPlace } from '../text/fold';
import type { Line } from '../text/layout';
import { best, weigh } from '../text/ranking';

const NUMBER = /(?:\(?\+ ?)?\(?\d(?:[ ().-]{0,4}\d){6,45}/g;
const POSTCODE_STOP = /(\d{3} ?\d{2,3})\. /g;
const AREA_CODE_SLASH = /(^|[^\d/-])(0\d{2,4}|\+\d\d \d{2,4}) ?\/ ?(?=\d{2})/g;

const MOBILE =
  /^(?:m|c|mo|mob|mob[il]{2}e?|[cg]e[il]{2}|cellular|cel|celular|movil|handy|portable|gsm|cep|hp|whatsapp)$/;
const LANDLINE =
  /^(?:t|p|o|d|w|r|ph|te[il]|tele|res|resi|hotline|board|tlf|telf|tfno|fon|fone|phones?|telephone|telefone?|telefono|telefoon|direct|office|off|bus|work|main|call|contact)$/;
const FAX = /^(?:f|fx|fax|faks|telefax|facsimile|[fpt]a[xk])$/;
const OTHER_NUMBER =
  /^(?:box|zip|pin|cep|cp|gst|gstin|vat|tax|tin|cin|abn|acn|kvk|siret|siren|cnpj|cpf|nif|cif|iva|ust|idnr|hrb|vd|iban|account|reg|regn|lic|licen[cs]e|nmls|dre|bre|npi|iso|patent|id|code|isbn|invoice|order|date)$/;

type Label = 'mobile' | 'landline' | 'fax' | 'other';

function labelAmong(words: string[]): Label | undefined {
  const has = (pattern: RegExp) => words.some(word => pattern.test(word));
  if (has(MOBILE)) {
    return 'mobile';
  }
  if (has(FAX)) {
    // "Tel/Fax" is a phone too; "Office fax" is not.
    return has(/^(?:t|tel|ph|phone)$/) ? 'landline' : 'fax';
  }
  if (has(LANDLINE)) {
    return 'landline';
  }
  return has(OTHER_NUMBER) ? 'other' : undefined;
}

const labelWords = (text: string) =>
  (
    foldInPlace(text)
      .replace(/\b(\w)\.(?=\w\b)/g, '$1')
      .match(/[a-z]+/g) ?? []
  ).filter(word => !/^(?:no|nr|number)$/.test(word));

function labelBefore(text: string): Label | undefined {
  const words = labelWords(text);
  return labelAmong(
    words.slice(/[a-z.] ?[/&] ?[a-z]+\W*$/i.test(text) ? -2 : -1),
  );
}

/** Numbers printed side by side run together. The first ends where it is long enough. */
function firstNumber(run: string): string {
  const isInternational = /^\(?(?:\+|00)/.test(run);
  if (digitsOf(run.replace(/^00|\(0\)/, '')).length <= 13) {
    return run;
  }
  let number = '';
  for (const group of run.split(' ')) {
    if (
      digitsOf(number).length >= (isInternational ? 11 : 10) ||
      (digitsOf(number).length >= 7 && digitsOf(group).length >= 7)
    ) {
      break;
    }
    number += ` ${group}`;
  }
  return number;
}

function tidy(number: string): string {
  const text = number
    .replace(/\( ?0 ?\)/, ' ')
    .replace(/^\((\+[\d -]+)\)/, '$1 ');
  const isBalanced = /^[^()]*(?:\([^()]+\)[^()]*)?$/.test(text);
  return (isBalanced ? text : text.replace(/[()]/g, ' '))
    .replace(/ ?-[ -]*/g, '-')
    .replace(/ +/g, ' ')
    .replace('+ ', '+')
    .replace(/\D+$/, '')
    .trim();
}

const DATE_OR_POSTCODE =
  /^(?:(?:\d\d?[.-]\d\d?[.-]\d{4}|\d{4}[.-]\d\d[.-]\d\d)(?: \d\d?)?|\d{5}-\d{3,4}|\d{3}-\d{4}|(?:19|20)\d\d-(?:19|20)\d\d|\d\d?\.\d\d-\d\d\.\d\d)$/;

function candidatesIn(line: Line) {
  const text = line.text
    .replace(/\(\d\d? ?[a-z]{3,}\)/gi, '')
    .replace(POSTCODE_STOP, '$1, ')
    .replace(AREA_CODE_SLASH, '$1$2 ')
    .replace(/(\d)[·•](?=\d)/g, '$1.');
  const matches = [...text.matchAll(NUMBER)];
  const gaps = text.split(NUMBER);
  const labelsFollow =
    !labelBefore(gaps[0] ?? '') &&
    labelAmong(labelWords(gaps[matches.length] ?? '').slice(0, 2));
  let label: Label | undefined;
  return matches.map((match, index) => {
    const before = gaps[index] ?? '';
    const after = gaps[index + 1] ?? '';
    const own = labelsFollow
      ? labelAmong(labelWords(after).slice(0, 2))
      : labelBefore(before);
    // In "Fax: 1234567, 2345678" the label covers both.
    label = own ?? (/[a-z]{2}/i.test(before) ? undefined : label);
    const number = tidy(firstNumber(match[0]));
    const { length } = digitsOf(number);
    const isLabelled = label === 'mobile' || label === 'landline';
    const isInternational = number.startsWith('+');
    const score = weigh(
      [label === 'mobile' && length >= 9, 3],
      [label === 'landline' || (label === 'mobile' && length < 9), 2],
      [label === 'fax' || label === 'other', -10],
      [isInternational, length >= 10 ? 1.5 : -3],
      [length >= 10, 2],
      [length === 8 || length === 9, 1],
      [length > 13 || (!isInternational && length > 12), -3],
      [/^\+1/.test(number) && length !== 11, -3],
      [/^\+(?:91|44|90)/.test(number) && length !== 12, -2],
      [
        DATE_OR_POSTCODE.test(number) && (!isLabelled || /cep/i.test(before)),
        -5,
      ],
      [
        !isLabelled &&
          !isInternational &&
          length < 10 &&
          /[a-z]{4}/i.test(before + after),
        -2,
      ],
      // A letter or symbol against the digits is a misread digit, or part of some other code.
      [/[\dA-Za-z$§%/]$/.test(before) && !own && !isInternational, -3],
      [/^[A-DG-WYZa-dg-wyz$§%\]!?](?![a-z]{2})/.test(after), -4],
      [/\+\S{1,3} ?$/.test(before), -3],
    );
    return { number, score };
  });
}

/** The number most likely to reach the person: a mobile first, and never a fax. */
export const findPhone = (lines: Line[]) =>
  best(lines.flatMap(candidatesIn), 1)?.number;

/** The line with a bar in place of each long number. */
export const withoutPhones = (text: string) => text.replace(NUMBER, '|');
