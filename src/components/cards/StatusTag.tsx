import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/theme';
import { radius, type Tone } from '../../themes';
import { Text } from '../text';

export interface Tag {
  label: string;
  tone: Tone;
}

export function StatusTag({ label, tone }: Tag) {
  const colors = useColors();
  return (
    <View style={[styles.tag, { borderColor: colors[tone] }]}>
      {/* The neutral grey is too faint for words on a sheet or a chosen row. */}
      <Text
        variant="caption"
        weight="medium"
        color={tone === 'neutral' ? 'muted' : tone}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radius.tag,
    borderWidth: 1,
  },
});
