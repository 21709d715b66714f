import {
  EXPORT_FORMATS,
  EXPORT_ROW_LIMIT,
  type ExportFormat,
} from '@anteroom/contract';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../../components/buttons';
import { ChipGroup } from '../../../components/choices';
import { Notice } from '../../../components/feedback';
import { useFilterPickers } from '../../../components/filters';
import { InnerHeader } from '../../../components/headers';
import { FieldFrame, PickerField, SearchBox } from '../../../components/inputs';
import { Screen } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useEndpoint } from '../../../hooks/api';
import { logSearch, useExport } from '../../../hooks/ledger';
import { useDebounced } from '../../../hooks/time';
import { useToast } from '../../../hooks/toast';
import { errorText } from '../../../services/api';
import type { ScreenProps } from '../../../types/routes';
import { RowCount } from './RowCount';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const [text, setText] = useState(logSearch.get);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const { pickers, sheet } = useFilterPickers(
    route.params ?? {},
    navigation.setParams,
  );
  const q = text.trim() || undefined;
  const counting = useEndpoint(
    'countExport',
    { query: { ...route.params, q: useDebounced(q, 400) } },
    // Counting a search decrypts every candidate, which is too much to repeat at each arrival.
    { persist: false, live: !q, staleTime: 0 },
  );
  const count = counting.data?.count ?? 0;
  const file = useExport('exportVisits', 'visits', () => ({
    query: { ...route.params, q, format },
  }));

  const start = () =>
    file.mutate(format, {
      onSuccess(outcome) {
        if (outcome === 'saved') toast(t('ledger.export.saved'));
      },
    });

  const footer = (
    <>
      <Notice
        tone="danger"
        message={file.error ? errorText(file.error) : undefined}
      />
      {file.isPending ? (
        <Text color="muted" centered>
          {t('ledger.export.progress', {
            kilobytes: Math.round(file.receivedBytes / 1000),
          })}
        </Text>
      ) : (
        <RowCount query={counting} />
      )}
      <Button
        icon={Download}
        label={t('ledger.export.start', { format: format.toUpperCase() })}
        busy={file.isPending}
        disabled={count === 0 || count > EXPORT_ROW_LIMIT}
        onPress={start}
      />
      {file.isPending && (
        <LinkButton label={t('common.cancel')} onPress={file.cancel} />
      )}
    </>
  );

  return (
    <Screen
      header={<InnerHeader title={t('ledger.export.title')} />}
      footer={footer}
    >
      {pickers.map(({ label, value, open }) => (
        <PickerField key={label} label={label} value={value} onPress={open} />
      ))}
      <SearchBox
        hideLabel={false}
        label={t('common.search')}
        placeholder={t('ledger.log.search')}
        value={text}
        onChangeText={setText}
      />
      <FieldFrame label={t('ledger.export.format')}>
        <ChipGroup
          label={t('ledger.export.format')}
          choices={EXPORT_FORMATS.map(value => ({
            value,
            label: t(`ledger.export.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </FieldFrame>
      <Text variant="caption" color="muted">
        {t('ledger.export.about')}
      </Text>
      {sheet}
    </Screen>
  );
}
