import moment from 'moment-timezone';
import * as v from 'valibot';
import { addDays, dateSchema, localDate, type Checked } from '../core';
import { slotOf, type LocalWindow, type Slot } from './window';

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Guests times dates. */
const MOST_VISITS_AT_ONCE = 3_000;

export const repeatSchema = v.object({
  /** All seven for a daily visit, one for a weekly one. */
  weekdays: v.pipe(
    v.array(v.picklist(WEEKDAYS)),
    v.nonEmpty('no_weekday'),
    v.transform(days => WEEKDAYS.filter(day => days.includes(day))),
  ),
  until: dateSchema,
});
export type Repeat = v.InferOutput<typeof repeatSchema>;

export type Schedule = LocalWindow & { repeat?: Repeat };

export const weekdayOf = (date: string) => moment.utc(date).isoWeekday();

/** The last date that a series from this one may reach. */
export const yearAfter = (date: string) =>
  localDate(moment.utc(date).add(1, 'year').toDate(), 'UTC');

function datesOf({ date, repeat }: Schedule): Checked<string[]> {
  if (!repeat) return { value: [date] };
  if (repeat.until > yearAfter(date)) {
    return { problems: { 'repeat.until': 'over_a_year' } };
  }
  const dates: string[] = [];
  for (let day = date; day <= repeat.until; day = addDays(day, 1)) {
    if (repeat.weekdays.includes(weekdayOf(day))) dates.push(day);
  }
  return dates.length > 0
    ? { value: dates }
    : { problems: { 'repeat.until': 'no_dates' } };
}

/** Each date of a schedule, at the same local time. */
export function slotsOf(schedule: Schedule, timezone: string): Checked<Slot[]> {
  const dates = datesOf(schedule);
  if (dates.problems) return dates;
  const slots: Slot[] = [];
  for (const date of dates.value) {
    const slot = slotOf({ ...schedule, date }, timezone);
    if (slot.problems) return slot;
    slots.push(slot.value);
  }
  return { value: slots };
}

/** The slots of a schedule that guests may still be invited for: the one check for the form and the server. */
export function checkSchedule(
  schedule: Schedule,
  timezone: string,
  now: Date,
  guests = 1,
): Checked<Slot[]> {
  const slots = slotsOf(schedule, timezone);
  if (slots.problems) return slots;
  if (slots.value.length * guests > MOST_VISITS_AT_ONCE) {
    return {
      problems: { 'repeat.until': `too_many_visits:${MOST_VISITS_AT_ONCE}` },
    };
  }
  if (slots.value.every(slot => slot.scheduled_end > now)) return slots;
  return schedule.date < localDate(now, timezone)
    ? { problems: { date: 'date_passed' } }
    : { problems: { end: 'window_ended' } };
}
