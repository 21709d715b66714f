import { LIMITS, SIGNATURE_BOX } from '@anteroom/contract';
import { useRef, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Signature } from './Signature';

const within = (value: number, most: number) =>
  Math.round(Math.min(Math.max(value, 0), most));

interface SignaturePadProps {
  drawing: string;
  onChange: Dispatch<SetStateAction<string>>;
}

export function SignaturePad({ drawing, onChange }: SignaturePadProps) {
  // The pad takes every drag, so in a short window it leaves room to scroll by.
  const maxWidth = useWindowDimensions().height;
  const scale = useRef(1);

  const pointAt = ({ x, y }: { x: number; y: number }) =>
    `${within(x * scale.current, SIGNATURE_BOX.width)} ${within(y * scale.current, SIGNATURE_BOX.height)}`;
  const add = (step: string) =>
    onChange(path =>
      path.endsWith(step) || path.length + step.length > LIMITS.drawing
        ? path
        : path + step,
    );

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    // A line of no length, so that a tap leaves a dot.
    onBegin: event => add(`M${pointAt(event)}L${pointAt(event)}`),
    onUpdate: event => add(`L${pointAt(event)}`),
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        testID="signature-pad"
        collapsable={false}
        style={[styles.pad, { maxWidth }]}
        onLayout={({ nativeEvent }) => {
          scale.current = SIGNATURE_BOX.width / nativeEvent.layout.width;
        }}
      >
        <Signature answer={{ drawing }} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { pointerEvents: 'box-only' },
});
