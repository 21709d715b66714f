import { TILES, type VisitStatus } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChosenHost } from '../hosts';
import { ChoiceSheet } from '../inputs';
import { useEndpoint } from '../../hooks/api';
import { useDates } from '../../hooks/dates';
import type { LogFilters } from '../../types/routes/ledger';
import { DatesSheet } from './DatesSheet';
import { HostSheet } from './HostSheet';
import { useLocationChoices } from './useLocationChoices';

const STATUSES: VisitStatus[] = [
  'checked_in',
  'pending',
  'invited',
  'checked_out',
  'rejected',
  'cancelled',
  'expired',
];

/** The four filters, each with its words and its sheet, for the log's chips and the export's fields. Draw `sheet`. */
export function useFilterPickers(
  filters: LogFilters,
  onChange: (change: LogFilters) => void,
) {
  const { period, from, to, location_id, status, host_id } = filters;
  const { t } = useTranslation();
  const { calendarDate } = useDates();
  const locations = useLocationChoices(location_id);
  const [opened, setOpened] = useState<number>();
  const [picked, setPicked] = useState<ChosenHost>();
  const onClose = () => setOpened(undefined);

  // After a reload only the host's id is known. One of their visits names them, even once they have left.
  const isPicked = picked?.id === host_id;
  const hosted = useEndpoint(
    'listVisits',
    { query: { host_id, limit: 1 } },
    { enabled: !!host_id && !isPicked, live: false, persist: false },
  );
  const host = isPicked ? picked : hosted.data?.items[0]?.host;

  const statuses = [
    { value: undefined, label: t('ledger.filters.anyStatus') },
    ...STATUSES.map(value => ({ value, label: t(`common.status.${value}`) })),
    {
      value: TILES.checked_in_today.status.join(),
      label: t('ledger.filters.came'),
    },
  ];

  function datesLabel() {
    if (period) return t(`ledger.periods.${period}`);
    if (from && to)
      return [...new Set([from, to])].map(calendarDate).join(' – ');
    if (from) return t('ledger.filters.since', { date: calendarDate(from) });
    if (to) return t('ledger.filters.until', { date: calendarDate(to) });
    return t('ledger.periods.any');
  }

  const pickers = [
    {
      label: t('ledger.filters.dates'),
      value: datesLabel(),
      isSet: !!(period ?? from ?? to),
      sheet: (
        <DatesSheet value={filters} onChoose={onChange} onClose={onClose} />
      ),
    },
    {
      label: t('common.location.title'),
      value: locations.label,
      isSet: !!location_id,
      sheet: (
        <ChoiceSheet
          visible
          title={t('common.location.title')}
          choices={locations.choices}
          value={location_id}
          onChoose={id => onChange({ location_id: id })}
          onClose={onClose}
        />
      ),
    },
    {
      label: t('ledger.facts.status'),
      value:
        statuses.find(each => each.value === status)?.label ??
        t('ledger.facts.status'),
      isSet: !!status,
      sheet: (
        <ChoiceSheet
          visible
          title={t('ledger.facts.status')}
          choices={statuses}
          value={status}
          onChoose={chosen => onChange({ status: chosen })}
          onClose={onClose}
        />
      ),
    },
    {
      label: t('ledger.facts.host'),
      value: host_id
        ? (host?.full_name ?? t('ledger.facts.host'))
        : t('ledger.filters.anyHost'),
      isSet: !!host_id,
      sheet: (
        <HostSheet
          value={host_id}
          onChoose={chosen => {
            setPicked(chosen);
            onChange({ host_id: chosen?.id });
          }}
          onClose={onClose}
        />
      ),
    },
  ].map((picker, at) => ({ ...picker, open: () => setOpened(at) }));

  return { pickers, sheet: opened !== undefined && pickers[opened]?.sheet };
}
