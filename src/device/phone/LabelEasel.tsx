import { useCallback, useRef, useSyncExternalStore } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { drawing } from './label-drawing';

// Label printers have 300 dots to the inch.
const DOTS_PER_MM = 300 / 25.4;

/** Only a mounted view can be captured, so this mounts a label off the screen. */
export function LabelEasel() {
  const current = useSyncExternalStore(drawing.subscribe, drawing.get);
  const view = useRef<View>(null);

  const onReady = useCallback(() => {
    requestAnimationFrame(() =>
      current?.finish(
        captureRef(view, { result: 'base64', useRenderInContext: true }),
      ),
    );
  }, [current]);

  return (
    current && (
      <View ref={view} aria-hidden collapsable={false} style={styles.offScreen}>
        {current.label.draw({
          pointsPerMm: DOTS_PER_MM / PixelRatio.get(),
          onReady,
        })}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -10_000 },
});
