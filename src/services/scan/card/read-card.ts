import type { Reading } from '../reading';
import type { Line } from '../text/layout';
import { best } from '../text/ranking';
import { toCard } from './card';
import { findCompany } from './company';
import { respell } from './internet';
import { findPerson } from './person';
import { findPhone } from './phone';
import { spells } from './spelling';

// Any two capitalised words look like a name, so with nothing else of a card there must be more to go on.
const LEAST_SCORE_ALONE = 4.5;

/** A business card, in any layout. */
export function readCard(lines: Line[]): Reading {
  const card = toCard(lines);
  const person = findPerson(card);
  const owner = person?.words ?? [];
  const nameKeys = owner.map(word => word.key);
  const emails = card.emails.map(({ address, mailbox }) => ({
    address,
    score: mailbox ? 1 + Math.ceil(spells(nameKeys, mailbox)) : 0,
  }));
  const email = best(emails, 0)?.address;
  const details = {
    company: findCompany(card, owner)?.name,
    email: email && respell(email, nameKeys),
    phone: findPhone(lines),
  };
  const isCard =
    Object.values(details).some(Boolean) ||
    (person && person.score >= LEAST_SCORE_ALONE);
  return { details: isCard ? { full_name: person?.name, ...details } : {} };
}
