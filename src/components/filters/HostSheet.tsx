import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChosenHost } from '../hosts';
import { ChoiceSheet } from '../inputs';
import { QueryState } from '../queries';
import { useEndpoint } from '../../hooks/api';
import { useDebounced } from '../../hooks/time';

interface HostSheetProps {
  value: string | undefined;
  onChoose: (host: ChosenHost | undefined) => void;
  onClose: () => void;
}

export function HostSheet({ onChoose, ...sheet }: HostSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const search = useEndpoint(
    'findHosts',
    { query: { q, include: 'deactivated' } },
    { keepPrevious: true, live: false },
  );
  const hosts = search.data?.items;
  const anyone =
    hosts && !q
      ? [{ value: undefined, label: t('ledger.filters.anyHost') }]
      : [];
  return (
    <ChoiceSheet<string | undefined>
      {...sheet}
      visible
      title={t('ledger.facts.host')}
      search={{ text, onChangeText: setText }}
      choices={[
        ...anyone,
        ...(hosts ?? []).map(host => ({
          value: host.id,
          label: host.full_name,
          detail: host.email,
        })),
      ]}
      empty={
        hosts ? undefined : <QueryState query={search}>{() => null}</QueryState>
      }
      onChoose={id => onChoose(hosts?.find(host => host.id === id))}
    />
  );
}
