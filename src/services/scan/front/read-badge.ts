import { toCard } from '../card/card';
import { findPerson } from '../card/person';
import { hasKind, textOf } from '../card/phrases';
import { readCard } from '../card/read-card';
import type { Reading } from '../reading';
import { type Line, lineToRight } from '../text/layout';
import { staffNumber } from './document-number';
import { printedExpiry } from './expiry';
import { labelledName } from './holder-name';
import { labelled, says } from './labelled-values';
import { BADGE_TITLE, BIRTH, EMPLOYER, EXPIRY, STAFF_NUMBER } from './labels';

const BARE_ID = /^id(?: no| number)?[ .:#]+[a-z-]{0,5}\d{3}/;
const NOT_THE_HOLDER =
  /emergency (?:contact|no|num|ph)|if found|return to|blood/;

const saysAny = (line: Line, ...labels: RegExp[]) =>
  labels.some(label => says(line, label));

/** A badge is sure to name its holder and their employer, so less evidence will do than on a card. */
function likeliestNames(lines: Line[]) {
  const card = toCard(lines);
  const person = findPerson(card, 0);
  const heading = card.phrases[0]?.words ?? [];
  const isEmployer =
    person &&
    !hasKind(heading, 'job', 'label', 'unit', 'prose') &&
    !heading.some(word => person.words.includes(word));
  return {
    holder: person?.name,
    employer: isEmployer
      ? /^\p{L}{3}[\p{L} &]*$/u.exec(textOf(heading))?.[0]
      : undefined,
  };
}

/** A staff or student badge: a business card with a number, and often with labels. */
export function readBadge(lines: Line[]): Reading | undefined {
  if (!lines.some(line => saysAny(line, BADGE_TITLE, STAFF_NUMBER, BARE_ID))) {
    return undefined;
  }
  const number = staffNumber(lines);
  const formal = lines
    .filter(
      line =>
        saysAny(line, STAFF_NUMBER, BIRTH, EXPIRY, NOT_THE_HOLDER) ||
        (number && line.text.includes(number)),
    )
    .flatMap(line => [line, lineToRight(lines, line)]);
  const rest = lines.filter(
    line => !formal.includes(line) && !says(line, BADGE_TITLE),
  );
  const { details } = readCard(rest);
  const { holder, employer } = likeliestNames(rest);
  return {
    details: {
      ...details,
      full_name: labelledName(lines) || holder,
      company:
        labelled(lines, EMPLOYER, text => text || undefined)?.value ??
        details.company ??
        employer,
      id_number: number,
    },
    expiresOn: printedExpiry(lines),
  };
}
