import moment from 'moment-timezone';
import type { Choice } from '../choices';

function choiceOf(zone: string): Choice<string> {
  const [city = zone, ...regions] = zone
    .replaceAll('_', ' ')
    .split('/')
    .reverse();
  const offset = moment.tz(zone).format('[UTC]Z');
  return { value: zone, label: city, detail: [...regions, offset].join(' · ') };
}

/** The zones that countries use, by city, after those in `first`. Old aliases are left out. */
export function timezoneChoices(first: readonly string[]): Choice<string>[] {
  const known = new Set(first.filter(zone => moment.tz.zone(zone)));
  const inUse = new Set(
    moment.tz
      .countries()
      .flatMap(country => moment.tz.zonesForCountry(country)),
  );
  const others = [...inUse.add('UTC')]
    .filter(zone => !known.has(zone))
    .map(choiceOf)
    .sort((a, b) => (a.label < b.label ? -1 : 1));
  return [...[...known].map(choiceOf), ...others];
}

export const timezoneLabel = (zone: string) => {
  const { label, detail } = choiceOf(zone);
  return `${label} (${detail})`;
};
