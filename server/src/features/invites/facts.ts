import {
  WEEKDAYS,
  cityOf,
  endsNextDay,
  localDate,
  localWindow,
  type Slot,
} from '@anteroom/contract';
import moment from 'moment-timezone';
import type { Invitation } from './invitation';
import { seriesChanges } from './series-changes';
import type { SeriesRule } from './tables';
import { WORDS } from './words';

type Fact = [label: string, value: string | null];

const DAY = { day: 'numeric', month: 'long', year: 'numeric' } as const;
const WITH_WEEKDAY = { ...DAY, weekday: 'long' } as const;

// Intl only words a date. Its timezone data may be older than moment's, by which visits are scheduled.
const wordDate = (
  { language }: Invitation,
  date: string,
  options: Intl.DateTimeFormatOptions = DAY,
) =>
  new Date(date).toLocaleDateString(WORDS[language].locale, {
    ...options,
    timeZone: 'UTC',
  });

export const dayOf = (
  invitation: Invitation,
  { scheduled_start }: Slot,
  options?: Intl.DateTimeFormatOptions,
) =>
  wordDate(
    invitation,
    localDate(scheduled_start, invitation.location.timezone),
    options,
  );

function wordSlot(invitation: Invitation, slot: Slot) {
  const { language, location } = invitation;
  const window = localWindow(
    slot.scheduled_start,
    slot.scheduled_end,
    location.timezone,
  );
  const day = wordDate(invitation, window.date, WITH_WEEKDAY);
  const line = `${day}\n${window.start}–${window.end}`;
  return endsNextDay(window) ? `${line} (${WORDS[language].nextDay})` : line;
}

function seriesFacts(invitation: Invitation, rule: SeriesRule): Fact[] {
  const words = WORDS[invitation.language];
  const { weekdays, until } = rule.repeat;
  // 2024 began on a Monday.
  const names = weekdays.map(day =>
    wordDate(invitation, `2024-01-0${day}`, { weekday: 'long' }),
  );
  const days =
    weekdays.length === WEEKDAYS.length
      ? words.everyDay
      : words.every(new Intl.ListFormat(words.locale).format(names));
  const repeats: Fact = [
    words.repeats,
    `${days}\n${rule.start}–${rule.end}, ${words.until(wordDate(invitation, until))}`,
  ];
  if (invitation.toCome.length === 0) return [repeats];

  const { dropped, added } = seriesChanges(rule, invitation.dates);
  const ahead = (slots: Slot[], word: (slot: Slot) => string) =>
    slots
      .filter(slot => slot.scheduled_end > invitation.now)
      .map(word)
      .join('\n');
  return [
    [words.next, wordSlot(invitation, invitation.nearest)],
    repeats,
    [
      words.notOn,
      ahead(dropped, slot => dayOf(invitation, slot, WITH_WEEKDAY)),
    ],
    [words.alsoOn, ahead(added, slot => wordSlot(invitation, slot))],
  ];
}

/** When, where and with whom, for the mail and the pass page alike. */
export function factsOf(invitation: Invitation) {
  const { location, series, nearest, isLive } = invitation;
  const words = WORDS[invitation.language];
  const city = cityOf(location.timezone);
  const offset = moment
    .tz(nearest.scheduled_start, location.timezone)
    .format('Z');
  const when: Fact[] = series
    ? seriesFacts(invitation, series)
    : [[words.when, wordSlot(invitation, nearest)]];
  const facts: Fact[] = [
    ...when,
    // A series may cross a change of the clocks.
    [words.timezone, series ? city : `${city} (UTC${offset})`],
    [words.where, [location.name, location.address].filter(Boolean).join('\n')],
    [words.host, invitation.host.full_name],
    [words.onArrival, isLive ? location.arrival_notes : null],
  ];
  return facts.filter(([, value]) => value);
}
