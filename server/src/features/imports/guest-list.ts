import { GUEST_COLUMNS, LIST_LIMITS } from '@anteroom/contract';
import { createPersonCheck, nameOf, type IsSamePerson } from './check-people';
import { looksLikeAddress } from './headings';
import { listPeople, type Listed } from './list-people';
import type { Match } from './match-columns';
import type { Sheet } from './sheet';

/** A To line often has bare addresses: `ann.lee@…` is offered as Ann Lee, for the host to correct. */
function withName(guest: Listed): Listed {
  if (nameOf(guest) || !guest.email || !looksLikeAddress(guest.email))
    return guest;
  const full_name = guest.email
    .replace(/[+@].*/, '')
    .replace(/[._]+/g, ' ')
    .replace(/(^|[ -])\p{L}/gu, start => start.toUpperCase());
  return { ...guest, full_name };
}

/** Guests may share `office@…`, but "Ann" beside "Lee, Ann" is one person. */
const isSameGuest: IsSamePerson = (name, other) =>
  name.every(word => other.includes(word)) ||
  other.every(word => name.includes(word));

export function listGuests(sheet: Sheet, chosen?: Match) {
  const { columns, people } = listPeople(sheet, {
    keys: GUEST_COLUMNS,
    mostPeople: LIST_LIMITS.guests,
    chosen,
  });
  return {
    columns,
    rows: people.map(withName).map(createPersonCheck(isSameGuest)),
  };
}
