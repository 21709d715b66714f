import { toCard } from '../card/card';
import { findPerson } from '../card/person';
import { readCard } from '../card/read-card';
import type { Reading } from '../reading';
import type { Line } from '../text/layout';
import { staffNumber } from './document-number';
import { printedExpiry } from './expiry';
import { labelledName } from './holder-name';
import { labelled, says } from './labelled-values';
import { BADGE_TITLE, BIRTH, EMPLOYER, EXPIRY, STAFF_NUMBER } from './labels';

const BARE_ID = /^id(?: no| number)?[ .:#]+[a-z-]{0,5}\d{3}/;
const NOT_THE_HOLDER = /emergency|if found|return to|blood/;

/** A staff or student badge: a business card with a number, and often with labels. */
export function readBadge(lines: Line[]): Reading | undefined {
  const saysAny = (line: Line, ...labels: RegExp[]) =>
    labels.some(label => says(line, label));
  if (!lines.some(line => saysAny(line, BADGE_TITLE, STAFF_NUMBER, BARE_ID))) {
    return undefined;
  }
  const number = staffNumber(lines);
  const rest = lines.filter(
    line =>
      !saysAny(
        line,
        BADGE_TITLE,
        STAFF_NUMBER,
        BIRTH,
        EXPIRY,
        NOT_THE_HOLDER,
      ) && !(number && line.text.includes(number)),
  );
  const { details } = readCard(rest);
  return {
    details: {
      ...details,
      full_name: labelledName(lines) || findPerson(toCard(rest))?.name,
      company:
        labelled(lines, EMPLOYER, text => text || undefined)?.value ??
        details.company,
      id_number: number,
    },
    expiresOn: printedExpiry(lines),
  };
}
