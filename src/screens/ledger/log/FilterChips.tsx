import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons';
import { Chip } from '../../../components/choices';
import { useFilterPickers } from '../../../components/filters';
import { useIsWide } from '../../../hooks/layout';
import { space } from '../../../themes';
import type { LogFilters } from '../../../types/routes/ledger';

interface FilterChipsProps {
  filters: LogFilters;
  onChange: (change: LogFilters) => void;
  onClear: () => void;
}

export function FilterChips({ filters, onChange, onClear }: FilterChipsProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { pickers, sheet } = useFilterPickers(filters, onChange);
  const set = pickers.filter(picker => picker.isSet);
  // A phone shows only the row's start, so the filters in force stand there.
  const shown = isWide
    ? pickers
    : [...set, ...pickers.filter(picker => !picker.isSet)];
  const row = useRef<ScrollView>(null);
  useEffect(() => {
    row.current?.scrollTo({ x: 0 });
  }, [set.length]);

  return (
    <View style={styles.toEdges}>
      <ScrollView
        ref={row}
        horizontal={!isWide}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, isWide && styles.wrapped]}
      >
        {shown.map(({ label, value, isSet, open }) => (
          <Chip
            key={label}
            dropdown
            label={isSet || isWide ? value : label}
            accessibilityLabel={`${label}: ${value}`}
            selected={isSet}
            onPress={open}
          />
        ))}
        {set.length > 0 && (
          <IconButton
            icon={X}
            color="muted"
            label={t('ledger.filters.clear')}
            onPress={onClear}
          />
        )}
      </ScrollView>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
