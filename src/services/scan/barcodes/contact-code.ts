import type { Reading } from '../reading';
import { joinName } from '../text/name-case';
import {
  meCardProperties,
  type Property,
  splitUnescaped,
  unescaped,
  vCardProperties,
} from './contact-properties';

const partsOf = (property: Property | undefined, separator: string) =>
  splitUnescaped(property?.value ?? '', separator).map(part => unescaped(part));

/** The property to use among several of a name: a mobile, else the preferred one, and never a fax. */
function choose(
  properties: Property[],
  ...names: string[]
): Property | undefined {
  const named = properties.filter(
    ({ name, parameters }) =>
      names.includes(name) && !parameters.includes('FAX'),
  );
  const marked = (mark: string) =>
    named.find(({ parameters }) => parameters.includes(mark));
  return marked('CELL') ?? marked('PREF') ?? named[0];
}

const emailOf = (property?: Property) =>
  unescaped(property?.value).replace(/^mailto:/i, '');

const phoneOf = (property?: Property) =>
  /[+(\d][\d ()./+-]*/
    .exec(unescaped(property?.value))?.[0]
    .replace(/\//g, ' ');

function contact(properties: Property[], name: string): Reading {
  return {
    details: {
      full_name: name,
      company: partsOf(choose(properties, 'ORG'), ';')[0],
      email: emailOf(choose(properties, 'EMAIL')),
      phone: phoneOf(choose(properties, 'TEL', 'TEL-AV')),
    },
  };
}

function readVCard(body: string): Reading {
  const properties = vCardProperties(body.split(/END:VCARD/i, 1)[0] ?? '');
  const [family, given, middle] = partsOf(choose(properties, 'N'), ';');
  const fromParts = joinName(given, middle, family);
  const formatted = unescaped(choose(properties, 'FN')?.value);
  // A comma means "Family, Given" or a trailing degree; the parts have neither.
  const prefersParts = !formatted || (formatted.includes(',') && given);
  return contact(properties, prefersParts ? fromParts : formatted);
}

function readMeCard(body: string): Reading {
  const properties = meCardProperties(body);
  const [family, ...given] = partsOf(choose(properties, 'N'), ',');
  return contact(properties, joinName(...given, family));
}

function readBizCard(body: string): Reading {
  const properties = meCardProperties(body);
  const text = (name: string) => unescaped(choose(properties, name)?.value);
  return {
    details: {
      full_name: joinName(text('N'), text('X')),
      company: text('C'),
      email: emailOf(choose(properties, 'E')),
      phone: phoneOf(choose(properties, 'M', 'B')),
    },
  };
}

/** A QR code that holds a vCard, a MeCard or a BizCard. */
export function readContactCode(code: string): Reading | undefined {
  const [opening = '', format] =
    /^\s*(BEGIN:VCARD|MECARD|BIZCARD)[:+]?/i.exec(code) ?? [];
  const body = code.slice(opening.length);
  switch (format?.toUpperCase()) {
    case 'BEGIN:VCARD':
      return readVCard(body);
    case 'MECARD':
      return readMeCard(body);
    case 'BIZCARD':
      return readBizCard(body);
    default:
      return undefined;
  }
}
