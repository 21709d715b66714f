import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardPlaceContext } from '../hooks/layout';
import { useKeyboardPlace } from './useKeyboardPlace';

const isBrowser = Platform.OS === 'web';

/** Stops a browser's stack from collapsing the screens underneath. */
export const scenePresentation = isBrowser ? 'transparentModal' : 'card';

const unseen = { opacity: 0, visibility: 'hidden' };

interface SceneProps {
  children: ReactNode;
}

/**
 * In a browser, hides a screen that is not in front from the eye and from the
 * Tab key. It keeps its size: a list whose rows measure nothing draws them all.
 */
function Scene({ children }: SceneProps) {
  const isBehind = !useIsFocused() && isBrowser;
  const { place, ...watchers } = useKeyboardPlace(isBehind);
  return (
    <View
      {...(isBrowser && watchers)}
      style={[styles.scene, isBehind && unseen]}
    >
      <KeyboardPlaceContext value={place}>{children}</KeyboardPlaceContext>
    </View>
  );
}

export const renderScene = ({ children }: SceneProps) => (
  <Scene>{children}</Scene>
);

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
