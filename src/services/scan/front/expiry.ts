import { calendarDay } from '../text/calendar-day';
import type { Line } from '../text/layout';
import { labelled } from './labelled-values';
import { EXPIRY } from './labels';

const MONTHS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const DATE =
  /^(?:\([A-Z]{2}\)[ :]*)?(\d{4}|\d\d?)[ ./-]{1,2}(\d\d?|[a-z]{3})(?: ?\/ ?[a-z]{3,4})?[ ./-]{1,2}(\d{4}|\d\d?)(?!\d)/i;

// Only the United States puts the month first, and only it spells "license" so.
const MONTH_FIRST = /\bUSA\b|LICENSE|IDENTIFICATION CARD/i;

function dayIn(text: string, isMonthFirst: boolean): string | undefined {
  const [, first, second, third] = DATE.exec(text) ?? [];
  if (!first || !second || !third) {
    return undefined;
  }
  const namedMonth = MONTHS.indexOf(second.toLowerCase()) + 1;
  const month = namedMonth || Number(second);
  if (first.length === 4) {
    return calendarDay(Number(first), month, Number(third));
  }
  const year = Number(third) + (third.length === 2 ? 2000 : 0);
  const dayFirst = calendarDay(year, month, Number(first));
  const monthFirst = namedMonth
    ? undefined
    : calendarDay(year, Number(first), month);
  return isMonthFirst ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
}

export function printedExpiry(lines: Line[]): string | undefined {
  const isMonthFirst = lines.some(line => MONTH_FIRST.test(line.text));
  return labelled(lines, EXPIRY, text => dayIn(text, isMonthFirst))?.value;
}
