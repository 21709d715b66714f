import './absolute-fill';
import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Ripple from 'react-native-material-ripple';
import { useColors } from '../../hooks/theme';
import { radius, sizes, type ColorName } from '../../themes';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  /** Read in place of the text inside. */
  label?: string;
  disabled?: boolean;
  corner?: number;
  ripple?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

interface KeyPress {
  key?: string;
  preventDefault(): void;
}

/** The one pressable surface. Nothing inside it can be pressed on its own. */
export function Touchable({
  onPress,
  label,
  role = 'button',
  disabled = false,
  corner = radius.card,
  ripple = 'text',
  style,
  ...rest
}: TouchableProps) {
  const colors = useColors();
  const [pressed, setPressed] = useState(false);

  // In a browser only buttons answer Space by themselves.
  const spaceKey = role !== 'button' && {
    onKeyDownCapture(event: KeyPress) {
      if (event.key === ' ' && !disabled) {
        event.preventDefault();
        onPress();
      }
    },
  };

  return (
    <Ripple
      {...rest}
      {...spaceKey}
      role={role}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      // A key press has no position for the ripple to start from.
      rippleCentered
      rippleColor={colors[ripple]}
      rippleOpacity={0.2}
      rippleContainerBorderRadius={corner}
      style={[
        styles.target,
        { borderRadius: corner },
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    cursor: 'pointer',
  },
  pressed: { opacity: 0.75 },
});
