import { useNavigation } from '@react-navigation/native';
import { createWatched } from '../../utils/signal';
import { useConnection } from '../connection';

/** A code on its way to Scan QR. It admits a guest, so it stays out of the address. */
export const caughtCode = createWatched<string | null>(null);

/** Takes what a hand scanner typed on another screen to Scan QR. */
export function useCodeHandOver() {
  const navigation = useNavigation();
  const isOffline = useConnection() === 'offline';
  return (code: string) => {
    // Offline it would be sent later, unseen.
    caughtCode.set(isOffline ? null : code);
    navigation.navigate('ScanQr');
  };
}
