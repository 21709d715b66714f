import type { Reading } from '../reading';
import { calendarDay } from '../text/calendar-day';
import { joinName } from '../text/name-case';

// Issuers get the header's offsets wrong, so its table of subfiles is skipped, not followed.
const HEADER = /(?:ANSI ?|AAMVA)\d{6,12}(?:[A-Z]{2}\d{6,9}){0,9}/;
const NO_VALUE = /^(?:none|unavl|unavail|unavailable|n\/a|nmn)$/i;
const NAME_SUFFIX = /^(?:JR|SR|II|III|IV|\d(?:ST|ND|RD|TH))\.?$/i;

function elementsOf(body: string): Map<string, string> {
  const elements = new Map<string, string>();
  for (const entry of body.split(/\p{Cc}+/u)) {
    const [, id, text = ''] =
      /^\s*(?:DL|ID|EN)?(D[A-D][A-Z])(.*)/.exec(entry) ?? [];
    const value = text.trim();
    if (id && value && !NO_VALUE.test(value) && !elements.has(id)) {
      elements.set(id, value);
    }
  }
  return elements;
}

/** The first version's one name element: "FAMILY,GIVEN,MIDDLE,SUFFIX", or plain words in order. */
function wholeName(value = ''): string {
  const [family, ...rest] = value.split(/[,$@]/).map(part => part.trim());
  return joinName(
    ...rest.filter(part => !NAME_SUFFIX.test(part) && !NO_VALUE.test(part)),
    family,
  );
}

/** Month first in the United States; year first in Canada and in the first version. No day fits both. */
function dayOf(value = ''): string | undefined {
  const part = (from: number, to: number) =>
    Number(value.replace(/\D/g, '').slice(from, to));
  return (
    calendarDay(part(4, 8), part(0, 2), part(2, 4)) ??
    calendarDay(part(0, 4), part(4, 6), part(6, 8))
  );
}

/** The AAMVA PDF417 barcode on the back of US and Canadian licences and ID cards. */
export function readLicenceBarcode(code: string): Reading | undefined {
  const header = HEADER.exec(code);
  if (!header) {
    return undefined;
  }
  const body = code.slice(header.index + header[0].length);
  const elements = elementsOf(
    body.replace(/^.{0,40}?(?=D[A-D][A-Z])(?!DD[A-D][A-Z])/, ''),
  );
  const first = (...ids: string[]) =>
    ids.map(id => elements.get(id)).find(Boolean);
  const family = first('DCS', 'DAB');
  const given = first('DAC', 'DCT');
  const middle = first('DAD');
  const repeatsMiddle = joinName(given).endsWith(` ${joinName(middle)}`);
  const fromParts = joinName(given, repeatsMiddle ? '' : middle, family);
  return {
    details: {
      full_name:
        family && given ? fromParts : wholeName(first('DAA')) || fromParts,
      id_number: first('DAQ'),
    },
    expiresOn: dayOf(first('DBA')),
  };
}
