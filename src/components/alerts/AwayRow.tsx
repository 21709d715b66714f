import { localDate } from '@anteroom/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '../../hooks/api';
import { useDates } from '../../hooks/dates';
import { useDevice } from '../../hooks/services';
import { useNow } from '../../hooks/time';
import { IconRow } from '../cards';
import { AwaySheet } from './AwaySheet';

export function AwayRow() {
  const { t } = useTranslation();
  const dates = useDates();
  const today = localDate(useNow(), useDevice().locale.timezone());
  const { data } = useEndpoint('getAway', {}, { live: false });
  const [isOpen, setIsOpen] = useState(false);
  const away = data?.away_until && data.away_until >= today ? data : undefined;

  return (
    <>
      <IconRow
        icon={CalendarOff}
        label={t('host.away.title')}
        detail={
          away?.cover
            ? t('host.away.coveredBy', { name: away.cover.full_name })
            : undefined
        }
        value={
          away?.away_until
            ? dates.calendarDate(away.away_until)
            : data && t('host.away.notAway')
        }
        valueColor={away ? 'warning' : 'muted'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AwaySheet away={away} today={today} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
