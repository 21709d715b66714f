import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/theme';
import { space } from '../../themes';
import { Touchable } from '../buttons';
import { Icon, Text } from '../text';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  /** Leave out for a row that acts, and is not one of a set. */
  selected?: boolean;
  /** The row that Enter would take. */
  highlighted?: boolean;
  right?: ReactNode;
  onPress: () => void;
}

export function ChoiceRow({
  label,
  detail,
  selected,
  highlighted,
  right,
  onPress,
}: ChoiceRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.row,
        (selected || highlighted) && { backgroundColor: colors.selected },
      ]}
    >
      <View style={styles.words}>
        <Text variant="row">{label}</Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {right}
      {selected && <Icon icon={CircleCheck} color="success" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
