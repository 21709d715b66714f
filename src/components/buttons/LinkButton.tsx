import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space, type ColorName } from '../../themes';
import { Text } from '../text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function LinkButton({
  label,
  color = 'success',
  accessibilityLabel,
  style,
  ...rest
}: LinkButtonProps) {
  return (
    <Touchable
      {...rest}
      label={accessibilityLabel ?? label}
      style={[styles.link, style]}
    >
      <Text weight="medium" color={rest.disabled ? 'muted' : color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingHorizontal: space.sm },
});
