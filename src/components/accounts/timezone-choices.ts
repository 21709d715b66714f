import { cityOf } from '@anteroom/contract';
import places from 'moment-timezone/data/meta/latest.json';
import { dotted } from '../../utils/dotted';
import type { Choice } from '../choices';
import { offsetOf } from './timezone-offset';

const zones: Record<string, { countries: string[] }> = places.zones;
const countries: Record<string, { name: string }> = places.countries;

const countryOf = (zone: string) =>
  countries[zones[zone]?.countries[0] ?? '']?.name;

const placeOf = (zone: string) => dotted(cityOf(zone), countryOf(zone));

/** The zones that countries use, by city, after those in `first`. A search finds them by city, country or name. */
export function timezoneChoices(first: readonly string[]): Choice<string>[] {
  const inUse = ['UTC', ...Object.keys(zones)].sort((a, b) =>
    placeOf(a) < placeOf(b) ? -1 : 1,
  );
  return [...new Set([...first, ...inUse])].filter(Boolean).map(zone => ({
    value: zone,
    label: placeOf(zone),
    detail: dotted(offsetOf(zone), zone),
  }));
}
