import './absolute-fill';
import { useCallback, useId, useState, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Ripple from 'react-native-material-ripple';
import { useColors } from '../../hooks/theme';
import { radius, sizes, type ColorName } from '../../themes';
import { countTouch, isMeantFor } from './double-tap';
import { Wave } from './Wave';

const RIPPLE_OPACITY = 0.2;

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
  children,
  ...rest
}: TouchableProps) {
  const colors = useColors();
  const id = useId();
  const [pressed, setPressed] = useState(false);
  const [waving, setWaving] = useState(false);
  const endWave = useCallback(() => setWaving(false), []);

  const inBrowser = Platform.OS === 'web' && {
    onRippleAnimation(_unstarted: unknown, done: () => void) {
      setWaving(true);
      // The library lists its ripple only after this returns.
      setTimeout(done, 0);
    },
  };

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
      {...inBrowser}
      role={role}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={press => isMeantFor(id, press) && onPress()}
      onPressIn={touch => {
        countTouch(touch);
        setPressed(true);
      }}
      onPressOut={() => setPressed(false)}
      // A key press has no position for the ripple to start from.
      rippleCentered
      rippleColor={colors[ripple]}
      rippleOpacity={RIPPLE_OPACITY}
      rippleContainerBorderRadius={corner}
      style={[
        styles.target,
        { borderRadius: corner },
        style,
        pressed && styles.pressed,
      ]}
    >
      {children}
      {waving && (
        <Wave
          color={colors[ripple]}
          opacity={RIPPLE_OPACITY}
          corner={corner}
          onEnd={endWave}
        />
      )}
    </Ripple>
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
