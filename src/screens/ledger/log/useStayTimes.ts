import { localDate, type Visit } from '@anteroom/contract';
import { useDates } from '../../../hooks/dates';

/** When a visitor came and left. The second has a date only if it differs from the first's. */
export function useStayTimes(
  { checked_in_at, checked_out_at, location: { timezone } }: Visit,
  now: Date,
) {
  const dates = useDates();
  if (!checked_in_at) return {};
  const came = dates.when(checked_in_at, timezone, now);
  if (!checked_out_at) return { came };
  const isSameDay =
    localDate(checked_in_at, timezone) === localDate(checked_out_at, timezone);
  return {
    came,
    left: isSameDay
      ? dates.time(checked_out_at, timezone)
      : dates.when(checked_out_at, timezone, now),
  };
}
