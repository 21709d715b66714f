import type { Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../../components/cards';
import { ChoiceSheet } from '../../../components/inputs';
import { useEndpoint } from '../../../hooks/api';
import { useDates } from '../../../hooks/dates';

interface SeriesRowProps {
  visit: Visit;
}

/** Says which date of its series this is, and leads to the others. */
export function SeriesRow({ visit: { id, location } }: SeriesRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const [isOpen, setOpen] = useState(false);
  const series = useEndpoint('getSeries', { params: { id } }).data?.items;
  const choices = useMemo(
    () =>
      series?.map(date => ({
        value: date.id,
        label: dates.span(
          date.scheduled_start,
          date.scheduled_end,
          location.timezone,
        ),
        detail: t(`common.status.${date.status}`),
      })),
    [dates, location.timezone, series, t],
  );
  if (!choices) return null;

  return (
    <>
      <IconRow
        icon={Repeat}
        label={t('groups.repeat.allDates')}
        value={t('groups.repeat.position', {
          number: choices.findIndex(choice => choice.value === id) + 1,
          total: choices.length,
        })}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        title={t('groups.repeat.allDates')}
        choices={choices}
        value={id}
        onChoose={chosen => navigation.navigate('InviteDetail', { id: chosen })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
