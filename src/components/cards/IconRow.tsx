import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/layout';
import { sizes, space, type ColorName } from '../../themes';
import { Touchable } from '../buttons';
import { Icon, Text } from '../text';

interface IconRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  color?: ColorName;
  value?: string;
  valueColor?: ColorName;
  right?: ReactNode;
  onPress?: () => void;
}

export function IconRow({
  label,
  detail,
  icon,
  color,
  value,
  valueColor = 'muted',
  right,
  onPress,
}: IconRowProps) {
  const isLargeText = useIsLargeText();
  // A link's arrow says enough; other rows would read as plain text without their icon.
  const isCrowded = isLargeText && right && onPress;
  const row = (
    <View style={styles.row}>
      {icon && !isCrowded && <Icon icon={icon} color={color} size={22} />}
      <View style={styles.line}>
        <View
          style={[styles.words, !!detail && !isLargeText && styles.wrapping]}
        >
          <Text variant="row" color={color}>
            {label}
          </Text>
          {!!detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {!!value && <Text color={valueColor}>{value}</Text>}
      </View>
      {right}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: sizes.control,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  // A value that does not fit beside its label goes below it.
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  wrapping: { flexBasis: '60%' },
  words: { flexGrow: 1, maxWidth: '100%' },
});
