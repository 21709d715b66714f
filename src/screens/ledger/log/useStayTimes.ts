import { localDate, type Visit } from '@anteroom/contract';
import { useDates, useZoneMark } from '../../../hooks/dates';

/** When a visitor came or was due, and when they left. The second has a date only if it differs from the first's. */
export function useStayTimes(visit: Visit, now: Date) {
  const dates = useDates();
  const mark = useZoneMark();
  const { checked_in_at, checked_out_at } = visit;
  const { timezone } = visit.location;
  const start = checked_in_at ?? visit.scheduled_start ?? visit.created_at;
  const withZone = (time: string) => mark(time, start, timezone);

  const came = dates.when(start, timezone, now);
  if (!checked_out_at) return { withZone, came };
  const isSameDay =
    localDate(start, timezone) === localDate(checked_out_at, timezone);
  return {
    withZone,
    came,
    left: isSameDay
      ? dates.time(checked_out_at, timezone)
      : dates.when(checked_out_at, timezone, now),
  };
}
