import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radius } from '../../themes';

interface WaveProps {
  color: string;
  opacity: number;
  corner: number;
  onEnd: () => void;
}

/** The ripple in a browser, where the library's own would ask for a native driver and log a warning. */
export function Wave({ color, opacity, corner, onEnd }: WaveProps) {
  const [scale] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(scale, {
      toValue: 1,
      duration: 400,
      useNativeDriver: false,
    }).start(onEnd);
  }, [onEnd, scale]);
  const fading = scale.interpolate({
    inputRange: [0, 1],
    outputRange: [opacity, 0],
  });
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: corner }]}
    >
      <Animated.View
        style={[
          styles.wave,
          { backgroundColor: color, opacity: fading, transform: [{ scale }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  wave: { width: '120%', aspectRatio: 1, borderRadius: radius.pill },
});
