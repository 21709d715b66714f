import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/theme';
import { radius } from '../../themes';

interface TrackProps {
  done: number;
  total: number;
}

/** A bar filled by a share. The words beside it give the figure. */
export function Track({ done, total }: TrackProps) {
  const colors = useColors();
  const width = `${(100 * done) / Math.max(total, 1)}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width, backgroundColor: colors.success }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
});
