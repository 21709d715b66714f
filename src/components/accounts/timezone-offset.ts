import moment from 'moment-timezone';

export const offsetOf = (zone: string) => moment.tz(zone).format('[UTC]Z');
