import { useNavigationState } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LazyScreen } from './LazyScreen';

/** In a browser the other tabs would stay behind this one, within the Tab key's reach. */
export function TabScene(props: ComponentProps<typeof LazyScreen>) {
  const isShown = useNavigationState(
    ({ routes, index }) => routes[index]?.key === props.route.key,
  );
  return (
    <View
      style={[styles.scene, !isShown && Platform.OS === 'web' && styles.hidden]}
    >
      <LazyScreen {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { display: 'none' },
});
