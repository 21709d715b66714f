import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../hooks/connection';
import { usePlacement } from '../../hooks/layout';
import { useDevice } from '../../hooks/services';
import { useOptionalUser } from '../../hooks/session';
import { space } from '../../themes';
import { Notice } from '../feedback';

export interface StatusStripsProps {
  /** This screen's own words for being offline, or false for none. */
  offlineMessage?: string | false;
}

export function StatusStrips({ offlineMessage }: StatusStripsProps) {
  const { t } = useTranslation();
  const { updates } = useDevice();
  const { isTopLevel } = usePlacement();
  const user = useOptionalUser();
  const isOffline =
    useConnection() === 'offline' && !!user && offlineMessage !== false;
  const [hasUpdate, setHasUpdate] = useState(false);
  useEffect(() => updates?.onReady(() => setHasUpdate(true)), [updates]);
  // Not on inner screens, where a reload could cost what is being typed.
  const offersUpdate = hasUpdate && isTopLevel;

  if (!isOffline && !offersUpdate) {
    return null;
  }
  return (
    <View style={styles.strips}>
      {isOffline && (
        <Notice
          pinned
          tone="warning"
          icon={WifiOff}
          message={offlineMessage ?? t('common.offline.banner')}
        />
      )}
      {offersUpdate && (
        <Notice
          pinned
          icon={RefreshCw}
          message={t('common.update.ready')}
          action={{
            label: t('common.update.reload'),
            onPress: () => updates?.apply(),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strips: { gap: space.sm, paddingVertical: space.sm },
});
