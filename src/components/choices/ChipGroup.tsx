import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { Choice } from './choice';

interface ChipGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => (
        <Chip
          key={choice.value}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
