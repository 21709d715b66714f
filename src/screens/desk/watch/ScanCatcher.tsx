import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useCodeHandOver } from '../../../hooks/desk';
import { useDevice } from '../../../hooks/services';

const SCREENS = ['Desk', 'Waiting', 'CheckOut'];
/** No scanner pauses this long, so what came before was a slip of the hand. */
const PAUSE_MS = 2_000;

/** Takes a hand scanner's typing to Scan QR. Its Enter would otherwise press whichever button has the focus. */
export function ScanCatcher() {
  const handOver = useCodeHandOver();
  const container = use(NavigationContainerRefContext);
  const { barcodeCamera } = useDevice();
  const input = useRef<TextInput>(null);
  const lastKeyAt = useRef(0);

  useEffect(
    () =>
      barcodeCamera.onStrayTyping?.(() => {
        const screen = container?.getCurrentRoute();
        if (screen && SCREENS.includes(screen.name)) {
          lastKeyAt.current = Date.now();
          input.current?.clear();
          input.current?.focus();
        }
      }),
    [barcodeCamera, container],
  );

  function dropSlip() {
    if (Date.now() - lastKeyAt.current > PAUSE_MS) {
      input.current?.clear();
    }
    lastKeyAt.current = Date.now();
  }

  return (
    !!barcodeCamera.onStrayTyping && (
      <TextInput
        ref={input}
        aria-hidden
        tabIndex={-1}
        inputMode="none"
        autoCapitalize="none"
        autoComplete="off"
        onKeyPress={dropSlip}
        onSubmitEditing={({ nativeEvent }) => {
          input.current?.clear();
          handOver(nativeEvent.text.trim());
        }}
        style={styles.unseen}
      />
    )
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
