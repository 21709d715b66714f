import { type FieldName, parse, type ParseResult } from 'mrz';
import type { Reading } from '../reading';
import { calendarDay } from '../text/calendar-day';
import { fold } from '../text/fold';
import type { Line } from '../text/layout';
import { findZone, type Zone } from './find-zone';
import { numberGuesses } from './number-guesses';
import { zoneName } from './zone-name';

const parseWith = (zone: Zone, number: string) => parse(zone.rowsWith(number));

const passes = (result: ParseResult, check: FieldName) =>
  result.details.every(({ field, valid }) => valid || field !== check);

function checkedNumber(zone: Zone): string | undefined {
  const guess = numberGuesses(zone.number, zone.isGarbled).find(
    ({ number, isBold }) => {
      const result = parseWith(zone, number);
      return (
        passes(result, 'documentNumberCheckDigit') &&
        (!isBold || passes(result, 'compositeCheckDigit'))
      );
    },
  );
  return guess?.number.replace(/</g, '');
}

function checkedExpiry(zone: Zone): string | undefined {
  const result = parseWith(zone, zone.number);
  const [year, month, day] =
    result.fields.expirationDate?.match(/\d\d/g)?.map(Number) ?? [];
  if (
    year === undefined ||
    !month ||
    !day ||
    !passes(result, 'expirationDateCheckDigit')
  ) {
    return undefined;
  }
  // Zones were first printed in 1980.
  return calendarDay(year + (year < 80 ? 2000 : 1900), month, day);
}

/** The machine-readable zone of a passport, visa or ID card. */
export function readZone(lines: Line[]): Reading | undefined {
  const texts = lines.map(line => line.text);
  const zone = findZone(texts);
  if (!zone) {
    return undefined;
  }
  const printed = texts
    .filter(text => !text.includes('<'))
    .flatMap(text => text.split(/[\s,-]+/));
  return {
    details: {
      full_name: zoneName(zone.names, new Set(printed.map(fold))),
      id_number: checkedNumber(zone),
    },
    expiresOn: checkedExpiry(zone),
  };
}
