import { localDate, MINUTE } from '@anteroom/contract';
import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { formattingTag } from '../languages';

/** An ISO time, milliseconds or a date. */
type Instant = string | number | Date;

/**
 * Dates and times in one language. moment knows the zones, which Hermes may
 * not; Intl knows the names of days and months.
 */
export function dateWords(language: string, t: TFunction) {
  const format = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(formattingTag(language), {
      ...options,
      timeZone: 'UTC',
    });
    return (date: string) => {
      const noon = Date.parse(`${date}T12:00:00Z`);
      // A browser's date input hands over whatever year is typed.
      return Number.isNaN(noon) ? date : formatter.format(noon);
    };
  };
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  // Bengali's short names are whole words, too wide for seven in a row.
  const weekday = format({ weekday: language === 'bn' ? 'narrow' : 'short' });
  const short = format(dayAndMonth);
  const withWeekday = format({ ...dayAndMonth, weekday: 'short' });
  const withYear = format({ ...dayAndMonth, year: 'numeric' });

  const dateAt = (at: Instant, zone: string) => localDate(new Date(at), zone);
  const time = (at: Instant, zone: string) =>
    moment.tz(at, zone).format('HH:mm');
  const isThisYear = (date: string) =>
    date.startsWith(String(new Date().getFullYear()));
  const calendarDate = (date: string) =>
    isThisYear(date) ? withWeekday(date) : withYear(date);

  function when(at: Instant, zone: string, now: Instant = Date.now()) {
    const date = dateAt(at, zone);
    const values = { time: time(at, zone) };
    switch (moment.utc(date).diff(moment.utc(dateAt(now, zone)), 'days')) {
      case 0:
        return values.time;
      case -1:
        return t('common.time.yesterdayAt', values);
      case 1:
        return t('common.time.tomorrowAt', values);
      default:
        return `${isThisYear(date) ? short(date) : withYear(date)} ${values.time}`;
    }
  }

  function elapsed(since: Instant, now: Instant = Date.now()) {
    const minutes = Math.floor(moment(now).diff(since) / MINUTE);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) {
      return t('common.time.justNow');
    }
    if (hours < 1) {
      return t('common.time.minutes', { minutes });
    }
    return hours < 24
      ? t('common.time.hours', { hours, minutes: minutes % 60 })
      : t('common.time.days', { count: Math.floor(hours / 24) });
  }

  return {
    /** "09:58" */
    time,
    /** "09:58" today, then "Yesterday 16:05" or "6 Jan 13:02". */
    when,
    /** "Just now", "44 min", "2 h 5 min" or "3 days". */
    elapsed,
    /** "Thu 7 Jan" */
    day: (at: Instant, zone: string) => calendarDate(dateAt(at, zone)),
    /** "7 Jan 2027", for what is printed and kept. */
    fullDay: (at: Instant, zone: string) => withYear(dateAt(at, zone)),
    /** "Thu 7 Jan", for a `YYYY-MM-DD`. */
    calendarDate,
    /** "Thu", for a `YYYY-MM-DD`. */
    weekday,
    /** "Thu 7 Jan, 09:00–10:00" */
    span: (start: Instant, end: Instant, zone: string) =>
      `${calendarDate(dateAt(start, zone))}, ${time(start, zone)}–${time(end, zone)}`,
  };
}

export type DateWords = ReturnType<typeof dateWords>;
