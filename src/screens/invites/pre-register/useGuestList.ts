import {
  LIST_LIMITS,
  check,
  guestSchema,
  withoutRepeats,
  type GuestRow,
  type Problems,
} from '@anteroom/contract';
import { useMemo, useState } from 'react';
import type { GuestValues } from './invite-values';

export interface ListedGuest {
  guest: GuestValues;
  problems?: Problems;
}

const guestOf = ({ full_name, email, company, phone }: GuestRow) => ({
  full_name,
  email,
  company: company ?? '',
  phone: phone ?? '',
});

const lostADetail = (row: GuestRow) =>
  row.problems.some(({ field }) => field === 'phone' || field === 'company');

/** A group's guests as they are gathered, and the text that is yet to be added to them. */
export function useGuestList() {
  const [text, setText] = useState('');
  const [guests, setGuests] = useState<GuestValues[]>([]);
  const [latest, setLatest] = useState<GuestValues[]>([]);
  const [unreadDetails, setUnreadDetails] = useState(0);

  // Those who need mending come first.
  const listed = useMemo(() => {
    const all = guests.map((guest): ListedGuest => ({
      guest,
      problems: check(guestSchema, guest).problems,
    }));
    return [
      ...all.filter(each => each.problems),
      ...all.filter(each => !each.problems),
    ];
  }, [guests]);

  function problem() {
    if (text.trim()) return 'unadded_guests';
    if (listed[0]?.problems) return 'marked_guests';
    if (guests.length === 0) return 'no_guests';
    return guests.length > LIST_LIMITS.guests
      ? `too_many:${LIST_LIMITS.guests}`
      : undefined;
  }

  function editTo(edited: GuestValues[]) {
    setGuests(edited);
    setLatest([]);
  }

  return {
    text,
    setText,
    guests,
    listed,
    /** Those last added. None after an edit by hand, which reading them again would undo. */
    latest,
    /** How many of the last rows added had a phone or company that was left out. */
    unreadDetails,
    problem: problem(),
    isEmpty: !text && guests.length === 0,
    add(rows: GuestRow[], inPlaceOf: GuestValues[]) {
      const added = rows.map(guestOf);
      setGuests(known =>
        withoutRepeats([
          ...known.filter(each => !inPlaceOf.includes(each)),
          ...added,
        ]),
      );
      setLatest(added);
      setUnreadDetails(rows.filter(lostADetail).length);
    },
    /** With no one in their place, the guest is removed. */
    replace: (guest: GuestValues, by?: GuestValues) =>
      editTo(guests.flatMap(each => (each === guest ? (by ?? []) : each))),
    removeMarked: () =>
      editTo(listed.flatMap(each => (each.problems ? [] : each.guest))),
    removeAll() {
      editTo([]);
      setUnreadDetails(0);
    },
  };
}

export type GuestList = ReturnType<typeof useGuestList>;
