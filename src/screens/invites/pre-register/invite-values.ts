import {
  WEEKDAYS,
  defaultWindow,
  weekdayOf,
  type Language,
  type LocalWindow,
  type Location,
  type Schedule,
  type User,
  type Visit,
} from '@anteroom/contract';
import type { ChosenHost } from '../../../components/hosts';

export const RHYTHMS = ['once', 'daily', 'weekly', 'weekdays'] as const;
export type Rhythm = (typeof RHYTHMS)[number];

export const GUEST_DETAILS = [
  'full_name',
  'email',
  'company',
  'phone',
] as const;
export type GuestValues = Record<(typeof GUEST_DETAILS)[number], string>;

export interface InviteValues extends LocalWindow {
  visitor: GuestValues;
  location_id: string;
  host: ChosenHost | null;
  purpose: string;
  repeat: { rhythm: Rhythm; weekdays: number[]; until: string };
  language: Language;
}

/** Enough that a name and an address complete it, or with the guest of an earlier visit. */
export function startingValues(
  user: User,
  language: Language,
  location: Location,
  earlier?: Visit,
): InviteValues {
  const keepsHost = user.role === 'admin' && earlier?.host.active;
  return {
    visitor: {
      full_name: earlier?.visitor?.full_name ?? '',
      email: earlier?.visitor?.email ?? '',
      company: earlier?.visitor?.company ?? '',
      phone: earlier?.visitor?.phone ?? '',
    },
    location_id: location.id,
    host: keepsHost ? earlier.host : user,
    purpose: earlier?.purpose ?? '',
    ...defaultWindow(new Date(), location.timezone),
    repeat: { rhythm: 'once', weekdays: [1, 2, 3, 4, 5], until: '' },
    language: earlier?.invite?.language ?? language,
  };
}

export function scheduleOf({
  date,
  start,
  end,
  repeat,
}: InviteValues): Schedule {
  const weekdays = {
    once: undefined,
    daily: WEEKDAYS,
    weekly: [weekdayOf(date)],
    weekdays: repeat.weekdays,
  }[repeat.rhythm];
  return {
    date,
    start,
    end,
    repeat: weekdays && { weekdays, until: repeat.until },
  };
}
