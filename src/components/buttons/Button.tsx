import type { LucideIcon } from 'lucide-react-native';
import { use } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../../hooks/theme';
import { radius, sizes, space, type ColorName } from '../../themes';
import { Icon, Text } from '../text';
import { InRowContext } from './ButtonRow';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'outline' | 'accent' | 'danger';

const looks: Record<
  Variant,
  { fill?: ColorName; edge: ColorName; ink: ColorName }
> = {
  primary: { fill: 'primary', edge: 'primary', ink: 'onPrimary' },
  outline: { edge: 'outline', ink: 'text' },
  accent: { edge: 'success', ink: 'success' },
  danger: { fill: 'danger', edge: 'danger', ink: 'onDanger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** The smaller size, for cards and headers. */
  compact?: boolean;
  /** For a button that repeats down a list: says which row it acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  compact,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const isInRow = use(InRowContext);
  const { fill, edge, ink } = looks[variant];
  return (
    <Touchable
      // A busy button stays enabled, or a keyboard would lose its place.
      onPress={() => busy || onPress()}
      label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      corner={radius.pill}
      ripple={ink}
      style={[
        styles.button,
        !compact && styles.tall,
        isInRow && styles.inRow,
        { backgroundColor: fill && colors[fill], borderColor: colors[edge] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text
        variant={compact ? 'body' : 'button'}
        weight="medium"
        color={ink}
        centered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    borderWidth: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  tall: { minHeight: sizes.control },
  inRow: { flexGrow: 1 },
  disabled: { opacity: 0.45, cursor: 'auto' },
});
