import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsLargeText, useIsWide } from '../../hooks/layout';
import { useCardSurface, useColors } from '../../hooks/theme';
import { radius } from '../../themes';
import { Button, LinkButton } from '../buttons';
import { Icon, Text } from '../text';

const THUMB = 54;
const INSET = 4;
const FAR_ENOUGH = 0.75;

interface SwipeToConfirmProps {
  /** On the track: "Swipe to check out". */
  hint: string;
  /** On the button that does the same: "Check out". */
  label: string;
  onConfirm: () => void;
  busy?: boolean;
}

export function SwipeToConfirm({
  hint,
  label,
  onConfirm,
  busy = false,
}: SwipeToConfirmProps) {
  const colors = useColors();
  const surface = useCardSurface();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const [travel, setTravel] = useState(0);
  const offset = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const pan = usePanGesture({
    enabled: !busy,
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(clamp(translationX, 0, travel));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && offset.get() > travel * FAR_ENOUGH) {
        scheduleOnRN(onConfirm);
      }
      offset.set(withTiming(0));
    },
  });

  if (isWide || isLargeText) {
    return <Button label={label} busy={busy} onPress={onConfirm} />;
  }
  return (
    <View>
      <View
        style={[surface, styles.track]}
        onLayout={({ nativeEvent }) =>
          setTravel(nativeEvent.layout.width - THUMB - 2 * (INSET + 1))
        }
      >
        <Text variant="title" centered>
          {hint}
        </Text>
        <GestureDetector gesture={pan}>
          <Animated.View
            testID="swipe-thumb"
            style={[styles.thumb, { backgroundColor: colors.primary }, moved]}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={colors.onPrimary} />
            ) : (
              <Icon icon={ChevronsRight} color="onPrimary" size={26} />
            )}
          </Animated.View>
        </GestureDetector>
      </View>
      <LinkButton label={label} disabled={busy} onPress={onConfirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    justifyContent: 'center',
    minHeight: THUMB + 2 * (INSET + 1),
    paddingHorizontal: THUMB + 2 * INSET,
    borderRadius: radius.pill,
  },
  thumb: {
    position: 'absolute',
    left: INSET,
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    cursor: 'pointer',
  },
});
