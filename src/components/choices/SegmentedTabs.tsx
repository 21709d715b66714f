import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/layout';
import { useCardSurface, useColors } from '../../hooks/theme';
import { space } from '../../themes';
import { Touchable } from '../buttons';
import { Text } from '../text';

const CORNER = 24;

interface SegmentedTabsProps<Value> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const colors = useColors();
  const surface = useCardSurface();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="tablist"
      style={[surface, styles.track, isLargeText && styles.wrapped]}
    >
      {tabs.map(tab => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            corner={CORNER}
            style={[
              styles.tab,
              selected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              weight="medium"
              color={selected ? 'onPrimary' : 'muted'}
              centered
            >
              {tab.count === undefined
                ? tab.label
                : `${tab.label} · ${tab.count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: CORNER + 2, padding: 1 },
  wrapped: { flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
