import {
  AUDIT_TOPICS,
  datesOfPeriod,
  localDate,
  type AuditTopic,
  type AuditView,
} from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/choices';
import { FilterChip, useFilterPickers } from '../../../components/filters';
import { useDevice } from '../../../hooks/services';
import { usePreferences } from '../../../hooks/session';
import { space } from '../../../themes';
import type { LogFilters } from '../../../types/routes/ledger';

/** Which part of the trail is shown and exported. Draw `chips`. */
export function useAuditView() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const timezone = useDevice().locale.timezone();
  const [topic, setTopic] = useState<AuditTopic>();
  const [dates, setDates] = useState<LogFilters>({});
  const { pickers, sheet } = useFilterPickers(dates, setDates);
  const [datePicker] = pickers;
  const { from, to } = dates.period
    ? datesOfPeriod(dates.period, localDate(new Date(), timezone))
    : dates;

  const chips = (
    <View style={styles.chips}>
      <FilterChip
        title={t('security.audit.topic')}
        value={topic}
        onChoose={setTopic}
        choices={[undefined, ...AUDIT_TOPICS].map(value => ({
          value,
          label: t(`security.audit.topics.${value ?? 'all'}`),
        }))}
      />
      {datePicker && (
        <Chip
          dropdown
          label={datePicker.value}
          accessibilityLabel={`${datePicker.label}: ${datePicker.value}`}
          selected={datePicker.isSet}
          onPress={datePicker.open}
        />
      )}
      {sheet}
    </View>
  );
  const view: AuditView = { topic, from, to, timezone, language };
  return { view, chips };
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
