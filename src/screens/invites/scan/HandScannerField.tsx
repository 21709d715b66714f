import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components/inputs';
import { useDevice } from '../../../hooks/services';

interface HandScannerFieldProps {
  onCode: (code: string) => void;
}

/** Takes a code and Enter, as a hand scanner types them. It holds its own text, so no quick keystroke is lost. */
export function HandScannerField({ onCode }: HandScannerFieldProps) {
  const { t } = useTranslation();
  const { barcodeCamera } = useDevice();
  const input = useRef<TextInput>(null);
  useEffect(
    () => barcodeCamera.onStrayTyping?.(() => input.current?.focus()),
    [barcodeCamera],
  );
  return (
    <TextField
      ref={input}
      hideLabel
      label={t('invites.scan.handScanner')}
      icon={ScanBarcode}
      autoFocus
      // The keyboard on the screen would cover the camera.
      inputMode="none"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        input.current?.clear();
        if (text.trim()) onCode(text.trim());
      }}
    />
  );
}
