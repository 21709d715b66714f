import moment from 'moment-timezone';
import * as v from 'valibot';
import {
  HOUR,
  MINUTE,
  addDays,
  clockTimeSchema,
  dateSchema,
  localDate,
  type Checked,
} from '../core';

/** When a guest is expected, on the location's own clock. */
export const windowSchema = v.object({
  date: v.pipe(
    dateSchema,
    v.check(date => date < '2400', 'invalid_date'),
  ),
  start: clockTimeSchema,
  end: clockTimeSchema,
});
export type LocalWindow = v.InferOutput<typeof windowSchema>;

export interface Slot {
  scheduled_start: Date;
  scheduled_end: Date;
}

export const clockTime = (instant: Date | string, timezone: string) =>
  moment.tz(instant, timezone).locale('en').format('HH:mm');

/** Null for a time that a clock change skips. One that occurs twice means the first. */
function instantOf(date: string, time: string, timezone: string) {
  const instant = moment
    .tz(`${date} ${time}`, 'YYYY-MM-DD HH:mm', 'en', timezone)
    .toDate();
  return clockTime(instant, timezone) === time ? instant : null;
}

export const endsNextDay = ({ start, end }: Omit<LocalWindow, 'date'>) =>
  end < start;

export function slotOf(window: LocalWindow, timezone: string): Checked<Slot> {
  const { date, start, end } = window;
  if (start === end) return { problems: { end: 'same_as_start' } };
  const scheduled_start = instantOf(date, start, timezone);
  if (!scheduled_start) return { problems: { start: 'skipped_time' } };
  const lastDate = endsNextDay(window) ? addDays(date, 1) : date;
  const scheduled_end = instantOf(lastDate, end, timezone);
  if (!scheduled_end) return { problems: { end: 'skipped_time' } };
  return { value: { scheduled_start, scheduled_end } };
}

export const localWindow = (
  start: Date | string,
  end: Date | string,
  timezone: string,
): LocalWindow => ({
  date: localDate(start, timezone),
  start: clockTime(start, timezone),
  end: clockTime(end, timezone),
});

const sinceMidnight = (time: string) => moment.duration(time).asMilliseconds();
const timeAfter = (time: string, ms: number) =>
  clockTime(new Date(sinceMidnight(time) + ms), 'UTC');

/** The next half hour on the location's clock, for an hour. */
export function defaultWindow(now: Date, timezone: string): LocalWindow {
  const wait = 30 - (moment.tz(now, timezone).minutes() % 30);
  const next = new Date(now.getTime() + wait * MINUTE);
  const start = clockTime(next, timezone);
  return {
    date: localDate(next, timezone),
    start,
    end: timeAfter(start, HOUR),
  };
}

/** The window from another start, as long as it was. */
export const startingAt = (
  window: LocalWindow,
  start: string,
): LocalWindow => ({
  date: window.date,
  start,
  end: timeAfter(
    window.end,
    sinceMidnight(start) - sinceMidnight(window.start),
  ),
});

/** "Los Angeles", of America/Los_Angeles. */
export const cityOf = (timezone: string) =>
  timezone.replace(/.*\//, '').replace(/_/g, ' ');
