import type { Slot } from '@anteroom/contract';
import ical, {
  ICalCalendarMethod,
  ICalEventStatus,
  type ICalCalendar,
  type ICalEventData,
} from 'ical-generator';
import moment from 'moment-timezone';
import type { Invitation } from '../invitation';
import { seriesChanges } from '../series-changes';
import type { SeriesRule } from '../tables';
import { WORDS, type News } from '../words';
import { describeTimezone } from './timezone';

type Entry = Omit<ICalEventData, 'start'>;

const DAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const STAMP = 'YYYYMMDDTHHmmss';

type Changes = ReturnType<typeof seriesChanges>;

/** A moved date stands in for the nearest dropped one, and the other dropped ones are left out. */
function pairMoves({ dropped, added }: Changes) {
  const leftOut = [...dropped];
  const moves = added.map(to => {
    const gaps = leftOut.map(from =>
      Math.abs(from.scheduled_start.getTime() - to.scheduled_start.getTime()),
    );
    const [from] = leftOut.splice(gaps.indexOf(Math.min(...gaps)), 1);
    return { from: from!, to };
  });
  return { moves, leftOut };
}

/** One repeating entry, with its exceptions. */
function addSeries(
  calendar: ICalCalendar,
  entry: Entry,
  rule: SeriesRule,
  changes: Changes,
) {
  const { timezone, repeat } = rule;
  const { planned, added } = changes;
  const { moves, leftOut } = pairMoves(changes);
  const timesOf = (slot: Slot) => ({
    timezone,
    start: moment.tz(slot.scheduled_start, timezone),
    end: moment.tz(slot.scheduled_end, timezone),
  });
  const ends = [...planned, ...added].map(slot => slot.scheduled_end.getTime());
  calendar.timezone({
    name: null,
    generator: zone =>
      describeTimezone(zone, Math.min(...ends), Math.max(...ends)),
  });

  const days = repeat.weekdays.map(day => DAY_CODES[day - 1]).join(',');
  const until = moment.utc(planned.at(-1)!.scheduled_start).format(STAMP);
  const exclusions = leftOut.map(
    slot => `EXDATE;TZID=${timezone}:${timesOf(slot).start.format(STAMP)}`,
  );
  calendar.createEvent({
    ...entry,
    ...timesOf(planned[0]!),
    repeating: [
      `RRULE:FREQ=WEEKLY;BYDAY=${days};UNTIL=${until}Z`,
      ...exclusions,
    ].join('\n'),
  });
  for (const { from, to } of moves) {
    calendar.createEvent({
      ...entry,
      ...timesOf(to),
      recurrenceId: timesOf(from).start,
    });
  }
}

/** Every mail of an invitation has its id and a higher number, so a calendar replaces the entry that it has. */
export function calendarFile(
  invitation: Invitation,
  { news, address, url }: { news: News; address: string; url: string },
) {
  const { host, guest, location, series, nearest } = invitation;
  const words = WORDS[invitation.language];
  const isOff = news === 'cancelled';
  const method = isOff ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const calendar = ical({ method, prodId: '//Anteroom//Invitations//EN' });
  const entry: Entry = {
    id: invitation.id,
    sequence: invitation.mailing,
    stamp: invitation.now,
    status: isOff ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: words.calendarTitle(host.full_name, invitation.organisation),
    location: [location.name, location.address].filter(Boolean).join(', '),
    description: isOff
      ? null
      : [`${words.openPass}: ${url}`, location.arrival_notes]
          .filter(Boolean)
          .join('\n\n'),
    organizer: { name: host.full_name, email: host.email },
    attendees: [{ name: guest.full_name, email: address }],
  };
  if (series) {
    const changes = seriesChanges(series, invitation.dates);
    // A cancellation that left out every date would describe no event to cancel.
    const whole = { ...changes, dropped: [], added: [] };
    addSeries(calendar, entry, series, isOff ? whole : changes);
  } else {
    const { scheduled_start: start, scheduled_end: end } = nearest;
    calendar.createEvent({ ...entry, start, end });
  }
  return { method, filename: 'invitation.ics', content: calendar.toString() };
}
