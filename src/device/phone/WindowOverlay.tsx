import { useLayoutEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { WindowOverlayProps } from '../window-overlay';

/** iOS only. As a modal does, it closes the keyboard and frees its lists from the scroll view around it. */
export function WindowOverlay({ children }: WindowOverlayProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      {/* One child, as the overlay stacks several in the order that they mount. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ScrollView.Context value={null}>{children}</ScrollView.Context>
      </View>
    </FullWindowOverlay>
  );
}
