import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Platform,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface RiseProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Settles into place from just below as it appears. */
export function Rise({ style, children }: RiseProps) {
  const [translateY] = useState(() => new Animated.Value(24));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return (
    <Animated.View style={[style, { transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
