import { WEEKDAYS, type Slot } from '@anteroom/contract';
import type { Invitation } from './invitation';
import { seriesChanges } from './series-changes';
import type { SeriesRule } from './tables';
import { WORDS } from './words';

type Fact = [label: string, value: string | null];

const DAY = { day: 'numeric', month: 'long', year: 'numeric' } as const;
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

const formatter = (
  { language, location }: Invitation,
  options: Intl.DateTimeFormatOptions,
) =>
  new Intl.DateTimeFormat(WORDS[language].locale, {
    timeZone: location.timezone,
    ...options,
  });

/** The day of the nearest date, for a subject. */
export const dayOf = (invitation: Invitation) =>
  formatter(invitation, DAY).format(invitation.nearest.scheduled_start);

function slotLines(invitation: Invitation, slots: Slot[]) {
  const day = formatter(invitation, { ...DAY, weekday: 'long' });
  const clock = formatter(invitation, CLOCK);
  const { nextDay } = WORDS[invitation.language];
  return slots
    .map(({ scheduled_start: start, scheduled_end: end }) => {
      const line = `${day.format(start)}, ${clock.format(start)}–${clock.format(end)}`;
      return day.format(start) === day.format(end)
        ? line
        : `${line} (${nextDay})`;
    })
    .join('\n');
}

function seriesFacts(invitation: Invitation, rule: SeriesRule): Fact[] {
  const words = WORDS[invitation.language];
  const { weekdays, until } = rule.repeat;
  const weekday = formatter(invitation, { weekday: 'long', timeZone: 'UTC' });
  const days =
    weekdays.length === WEEKDAYS.length
      ? words.everyDay
      : words.every(
          new Intl.ListFormat(words.locale).format(
            // 2024 began on a Monday.
            weekdays.map(day => weekday.format(Date.UTC(2024, 0, day))),
          ),
        );
  const lastDay = formatter(invitation, { ...DAY, timeZone: 'UTC' }).format(
    new Date(until),
  );
  const { dropped, added } = seriesChanges(rule, invitation.dates);
  const ahead = (slots: Slot[]) =>
    slotLines(
      invitation,
      slots.filter(slot => slot.scheduled_end > invitation.now),
    );
  const repeats: Fact = [
    words.repeats,
    `${days}, ${rule.start}–${rule.end}, ${words.until(lastDay)}`,
  ];
  if (invitation.toCome.length === 0) return [repeats];
  return [
    [words.next, slotLines(invitation, [invitation.nearest])],
    repeats,
    [words.notOn, ahead(dropped)],
    [words.alsoOn, ahead(added)],
  ];
}

/** When, where and with whom, for the mail and the pass page alike. */
export function factsOf(invitation: Invitation) {
  const { location, series, nearest, isLive } = invitation;
  const words = WORDS[invitation.language];
  const zone = formatter(invitation, { timeZoneName: 'longGeneric' })
    .formatToParts(nearest.scheduled_start)
    .find(part => part.type === 'timeZoneName');
  const when: Fact[] = series
    ? seriesFacts(invitation, series)
    : [[words.when, slotLines(invitation, [nearest])]];
  const facts: Fact[] = [
    ...when,
    [words.timezone, zone?.value ?? null],
    [words.where, [location.name, location.address].filter(Boolean).join('\n')],
    [words.host, invitation.host.full_name],
    [words.onArrival, isLive ? location.arrival_notes : null],
  ];
  return facts.filter(([, value]) => value);
}
