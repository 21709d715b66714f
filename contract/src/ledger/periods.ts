import moment from 'moment-timezone';
import { addDays } from '../core';

/** Named ranges of dates. Each location reads them from its own today. */
export const PERIODS = [
  'today',
  'yesterday',
  'this_week',
  'last_7_days',
  'last_30_days',
  'last_month',
] as const;
export type Period = (typeof PERIODS)[number];

const firstOfMonth = (date: string) => `${date.slice(0, 8)}01`;

/** The first and last date of a period. A week runs from Monday to Sunday. */
export function datesOfPeriod(period: Period, today: string) {
  const between = (first: number, last: number) => ({
    from: addDays(today, first),
    to: addDays(today, last),
  });
  switch (period) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return between(-1, -1);
    case 'this_week': {
      const weekday = moment.utc(today).isoWeekday();
      return between(1 - weekday, 7 - weekday);
    }
    case 'last_7_days':
      return between(-6, 0);
    case 'last_30_days':
      return between(-29, 0);
    case 'last_month': {
      const to = addDays(firstOfMonth(today), -1);
      return { from: firstOfMonth(to), to };
    }
  }
}
