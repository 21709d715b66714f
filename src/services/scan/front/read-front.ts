import type { Reading } from '../reading';
import type { Line } from '../text/layout';
import { documentNumber } from './document-number';
import { printedExpiry } from './expiry';
import { holderName } from './holder-name';
import { says } from './labelled-values';
import {
  BIRTH,
  DOCUMENT_NUMBER,
  EXPIRY,
  FAMILY_NAME,
  GIVEN_NAME,
  NAME,
  NUMBERED_FIELD,
  OFFICIAL_TITLE,
  STAFF_NUMBER,
} from './labels';
import { weigh } from '../text/ranking';

/** A driving school's card says "driving licence" too, so one sign is not enough. */
function isOfficial(lines: Line[]): boolean {
  const has = (label: RegExp) => lines.some(line => says(line, label));
  return (
    weigh(
      [has(OFFICIAL_TITLE), 2],
      [has(BIRTH), 1.5],
      [has(/\b(?:republic|government|govt|kingdom) of\b/), 1],
      [has(/\b(?:sex|male|female|nationality)\b/), 1],
      [has(FAMILY_NAME) || has(GIVEN_NAME), 1],
      [has(NAME) || has(DOCUMENT_NUMBER), 0.5],
      [has(EXPIRY), 0.5],
      [has(NUMBERED_FIELD), 1.5],
      [has(/\d\d[./-]\d\d[./-]\d\d/), 1],
      [has(/\w@\w|www\./), -2],
      [
        has(STAFF_NUMBER) ||
          has(
            /\b(?:ltd|limited|inc|llc|gmbh|university|college|hospital)\b(?![ -](?:term|ave|st|r|dr|blvd))/,
          ),
        -2.5,
      ],
    ) >= 2.5
  );
}

/** The printed front of a licence, an ID card or a passport. Its issuer is not the visitor's company. */
export function readFront(lines: Line[]): Reading | undefined {
  if (!isOfficial(lines)) {
    return undefined;
  }
  return {
    details: { full_name: holderName(lines), id_number: documentNumber(lines) },
    expiresOn: printedExpiry(lines),
  };
}
