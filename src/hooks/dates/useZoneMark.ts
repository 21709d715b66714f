import moment from 'moment-timezone';
import { useMemo } from 'react';
import { useDevice } from '../services';

/** For lists that mix locations: a time by another clock than the reader's names it, as in "17:18 IST". */
export function useZoneMark() {
  const { locale } = useDevice();
  const ownZone = useMemo(() => locale.timezone(), [locale]);
  return (time: string, at: string, zone: string) => {
    const there = moment.tz(at, zone);
    return there.utcOffset() === moment.tz(at, ownZone).utcOffset()
      ? time
      : `${time} ${there.zoneAbbr().replace(/^(?=[+-])/, 'UTC')}`;
  };
}
