import type { Visit } from '@anteroom/contract';
import type { ChosenHost } from '../../../components/hosts';
import { blankEntry, type EntryValues } from '../../../components/visitor-form';
import type { Attempt } from '../../../hooks/api';

export interface WalkInValues extends EntryValues {
  host: ChosenHost | null;
  purpose: string;
  /** What a card filled in, to mark it for as long as it stands. */
  scanned: Partial<EntryValues['visitor']>;
  /** The earlier visit that the desk picked as this person's. */
  earlier: { id: string; name: string } | null;
  /** Kept with the draft, so that a try after a reload makes no second visit. */
  attempt: (Attempt & { locationId: string; name: string }) | null;
}

export const blankWalkIn: WalkInValues = {
  ...blankEntry,
  host: null,
  purpose: '',
  scanned: {},
  earlier: null,
  attempt: null,
};

/** Fills in from an earlier visit: never an ID number, an answer or a signature. */
export function fillFrom(
  { id, visitor, host, purpose }: Visit,
  current: WalkInValues,
): WalkInValues {
  if (!visitor) {
    return current;
  }
  // What the desk typed stays; what stands there for another person goes.
  const typed = current.earlier ? blankWalkIn : current;
  return {
    ...typed,
    visitor: {
      full_name: visitor.full_name,
      company: typed.visitor.company || (visitor.company ?? ''),
      email: typed.visitor.email || (visitor.email ?? ''),
      phone: typed.visitor.phone || (visitor.phone ?? ''),
      id_number: typed.visitor.id_number,
    },
    host:
      typed.host ??
      (host.active ? { id: host.id, full_name: host.full_name } : null),
    purpose: typed.purpose || purpose,
    earlier: { id, name: visitor.full_name },
  };
}
