import { useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import type { QrViewfinderProps } from '../barcode-camera';
import { useQrOutput } from './useQrOutput';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState === 'active';

export function QrViewfinder(props: QrViewfinderProps) {
  const back = useCameraDevice('back');
  // Some desk tablets have no other.
  const front = useCameraDevice('front');
  const device = back ?? front;
  const output = useQrOutput(props);
  const isActive = useSyncExternalStore(onAppState, isInFront);
  return (
    <View
      accessible
      role="img"
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
    >
      {device && (
        <Camera
          device={device}
          outputs={[output]}
          isActive={isActive}
          onError={props.onFailure}
          enableNativeTapToFocusGesture
          // Android's faster surface can't be clipped to round corners.
          implementationMode="compatible"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
