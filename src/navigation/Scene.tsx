import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LazyScreen } from './LazyScreen';

const isBrowser = Platform.OS === 'web';

/** Stops a browser's stack from collapsing the screens underneath. */
export const scenePresentation = isBrowser ? 'transparentModal' : 'card';

const unseen = { opacity: 0, visibility: 'hidden' };

/**
 * In a browser, hides a screen that is not in front from the eye and from the
 * Tab key. It keeps its size: a list whose rows measure nothing draws them all.
 */
export function Scene(props: ComponentProps<typeof LazyScreen>) {
  const isBehind = !useIsFocused() && isBrowser;
  return (
    <View style={[styles.scene, isBehind && unseen]}>
      <LazyScreen {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
