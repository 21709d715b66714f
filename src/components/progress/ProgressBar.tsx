import { StyleSheet, View } from 'react-native';
import { space } from '../../themes';
import { Text } from '../text';
import { Track } from './Track';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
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
      <Track done={percent} total={100} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, flexShrink: 1, gap: space.sm },
});
