import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/theme';
import { radius } from '../../themes';
import { Touchable } from '../buttons';
import { Icon, Text } from '../text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  /** Shows that it opens a sheet, as a filter does. */
  dropdown?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  dropdown,
  accessibilityLabel,
}: ChipProps) {
  const colors = useColors();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      corner={radius.pill}
      style={[
        styles.chip,
        { borderColor: selected ? colors.primary : `${colors.outline}99` },
        selected && { backgroundColor: colors.primary },
      ]}
    >
      {icon && <Icon icon={icon} color={ink} size={16} />}
      <Text color={ink}>{label}</Text>
      {dropdown && <Icon icon={ChevronDown} color={ink} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderWidth: 1,
    paddingHorizontal: 12,
  },
});
