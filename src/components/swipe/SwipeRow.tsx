import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useColors } from '../../hooks/theme';
import { radius, space } from '../../themes';
import { Icon, Text } from '../text';

interface SwipeRowProps {
  label: string;
  icon: LucideIcon;
  onSwipe: () => void;
  /** A mouse ends its drag with a click, so presses inside go through `unlessSwiping`. */
  children: (unlessSwiping: (onPress: () => void) => () => void) => ReactNode;
}

/** Acts when swiped to the left. The row must have a button that does the same. */
export function SwipeRow({ label, icon, onSwipe, children }: SwipeRowProps) {
  const colors = useColors();
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);

  const renderAction = () => (
    <View
      aria-hidden
      style={[styles.action, { backgroundColor: colors.primary }]}
    >
      <Icon icon={icon} color="onPrimary" />
      <Text weight="medium" color="onPrimary">
        {label}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      rightThreshold={80}
      containerStyle={styles.row}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableWillOpen={onSwipe}
      onSwipeableOpen={() => row.current?.close()}
      onSwipeableClose={() => (swiping.current = false)}
    >
      {children(onPress => () => swiping.current || onPress())}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 108,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
});
