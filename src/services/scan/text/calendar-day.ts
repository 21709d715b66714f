/** YYYY-MM-DD, if there is such a day in a year that a document could carry. */
export function calendarDay(
  year: number,
  month: number,
  day: number,
): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 1900 && year < 2200
    ? date.toISOString().slice(0, 10)
    : undefined;
}
