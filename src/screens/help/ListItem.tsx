import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { useTextScale } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import { radius, space } from '../../themes';

interface ListItemProps {
  /** Without one, it has a bullet. */
  step?: number;
  children: ReactNode;
}

export function ListItem({ step, children }: ListItemProps) {
  const colors = useColors();
  const size = 26 * useTextScale();
  const marker = [styles.marker, { minWidth: size, minHeight: size }];
  return (
    <View role="listitem" style={styles.item}>
      {step ? (
        <View style={[marker, { backgroundColor: colors.primary }]}>
          <Text weight="bold" color="onPrimary">
            {step}
          </Text>
        </View>
      ) : (
        <View style={marker}>
          <View style={[styles.bullet, { backgroundColor: colors.muted }]} />
        </View>
      )}
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  bullet: { width: 6, height: 6, borderRadius: radius.pill },
  words: { flex: 1 },
});
