import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback';
import { NoDesk } from '../../../components/frames';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { useConnection } from '../../../hooks/connection';
import { useDevice } from '../../../hooks/services';
import { useDeskLocation } from '../../../hooks/session';
import { Scanner } from './Scanner';

export function ScanQrScreen() {
  const { t } = useTranslation();
  const { network } = useDevice();
  const { location } = useDeskLocation();
  const isOffline = useConnection() === 'offline';
  const header = <InnerHeader title={t('common.mainActions.ScanQr')} />;
  if (location && !isOffline)
    return <Scanner header={header} location={location} />;
  return (
    <Screen header={header} offlineMessage={false}>
      {isOffline ? (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title={t('common.offline.desk')}
          message={t('invites.scan.offlineHelp')}
          action={{
            label: t('common.retry'),
            onPress: () => network.recheck(),
          }}
        />
      ) : (
        <NoDesk />
      )}
    </Screen>
  );
}
