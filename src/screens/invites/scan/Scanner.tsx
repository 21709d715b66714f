import type { Location } from '@anteroom/contract';
import { useIsFocused } from '@react-navigation/native';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../../components/layout';
import { useIsWide } from '../../../hooks/layout';
import { space } from '../../../themes';
import { Arrival } from './Arrival';
import { CameraPane } from './CameraPane';
import { HandScannerField } from './HandScannerField';
import { RefusedScan } from './RefusedScan';
import { useScanning } from './useScanning';
import { Verdict } from './Verdict';

interface ScannerProps {
  header: ReactNode;
  location: Location;
}

export function Scanner({ header, location }: ScannerProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsWide() || width > height;
  const isFocused = useIsFocused();
  const { outcome, clear, isChecking, submit, see } = useScanning(location.id);

  return (
    <Screen
      header={header}
      width="full"
      footer={isFocused && <HandScannerField onCode={submit} />}
    >
      <View style={[styles.panes, isSideBySide && styles.sideBySide]}>
        <View
          role="status"
          aria-live="polite"
          style={isSideBySide && styles.half}
        >
          {outcome?.visit && <Arrival visit={outcome.visit} />}
          {outcome?.refusal && (
            <RefusedScan refusal={outcome.refusal} onDone={clear} />
          )}
          {!outcome && (
            <Verdict
              quiet
              tone="neutral"
              icon={ScanQrCode}
              title={t(
                isChecking ? 'invites.scan.checking' : 'invites.scan.ready',
              )}
              detail={location.name}
            />
          )}
        </View>
        <View style={isSideBySide ? styles.half : styles.rest}>
          {isFocused && <CameraPane onCode={see} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, gap: space.md },
  sideBySide: { flexDirection: 'row-reverse' },
  half: { flex: 1, justifyContent: 'center' },
  rest: { flexGrow: 1 },
});
