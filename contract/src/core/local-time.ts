import moment from 'moment-timezone';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DATE = 'YYYY-MM-DD';

/** The calendar date in a timezone at an instant. */
export const localDate = (instant: Date | string, timezone: string) =>
  // The app changes moment's language, and some languages have their own digits.
  moment.tz(instant, timezone).locale('en').format(DATE);

export const addDays = (date: string, days: number) =>
  moment.utc(date, DATE, 'en').add(days, 'days').format(DATE);

/** The first instant of a calendar date in a timezone. */
export const startOfDate = (date: string, timezone: string) =>
  moment.tz(date, DATE, 'en', timezone).toDate();

/** The first instant after a calendar date in a timezone. */
export const endOfDate = (date: string, timezone: string) =>
  moment.tz(date, DATE, 'en', timezone).add(1, 'day').startOf('day').toDate();
