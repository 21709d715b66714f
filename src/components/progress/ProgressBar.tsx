import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/theme';
import { radius, space } from '../../themes';
import { Text } from '../text';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text color="muted">{label}</Text>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: colors.success },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  bar: { height: 4, borderRadius: radius.pill },
});
