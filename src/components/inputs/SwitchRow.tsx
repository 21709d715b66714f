import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/theme';
import { radius } from '../../themes';
import { Touchable } from '../buttons';
import { IconRow } from '../cards';

interface SwitchRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={row.label}
      accessibilityHint={row.detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <IconRow
        {...row}
        right={
          <View
            style={[
              styles.track,
              value && styles.on,
              disabled && styles.disabled,
              { backgroundColor: value ? colors.primary : colors.outline },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.paper }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  disabled: { opacity: 0.45 },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
