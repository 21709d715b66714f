import { DAY, MINUTE } from '@anteroom/contract';
import moment from 'moment-timezone';

const offsetText = (minutesWest: number) =>
  moment(0).utcOffset(-minutesWest).format('ZZ');

/** A zone's clock changes around a series, as a calendar file must spell them out for its times to repeat rightly. */
export function describeTimezone(name: string, from: number, to: number) {
  const { untils, offsets } = moment.tz.zone(name)!;
  const opening = from - 2 * DAY;
  const first = untils.findIndex(until => until > opening);
  const last = untils.findIndex(until => until > to);
  const periods = offsets.slice(first, last + 1);

  const observances = periods.flatMap((offset, at) => {
    const before = periods[at - 1] ?? offset;
    const begins = at === 0 ? opening : untils[first + at - 1]!;
    const kind = offset < Math.max(...periods) ? 'DAYLIGHT' : 'STANDARD';
    return [
      `BEGIN:${kind}`,
      `DTSTART:${moment.utc(begins - before * MINUTE).format('YYYYMMDDTHHmmss')}`,
      `TZOFFSETFROM:${offsetText(before)}`,
      `TZOFFSETTO:${offsetText(offset)}`,
      `END:${kind}`,
    ];
  });
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${name}`,
    ...observances,
    'END:VTIMEZONE',
  ].join('\n');
}
