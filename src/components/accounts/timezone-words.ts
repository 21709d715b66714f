import moment from 'moment-timezone';

export const cityOf = (zone: string) =>
  zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

export const offsetOf = (zone: string) => moment.tz(zone).format('[UTC]Z');
