import { useQuery } from '@tanstack/react-query';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useServices, useWatched } from '../../hooks/services';
import { Notice } from '../feedback';
import { SwitchRow } from '../inputs';

/** Draws nothing on a device that can't keep a closed app connected. */
export function BackgroundRows() {
  const { t } = useTranslation();
  const { alerts, device } = useServices();
  const { backgroundService: service } = device;
  const isWanted = useWatched(alerts.background.isWanted);
  // As a query, it is read again on return from the system's settings.
  const { data: isBatteryLimited } = useQuery({
    queryKey: ['battery limit'],
    queryFn: async () => (await service?.isBatteryLimited()) ?? false,
    meta: { persist: false, live: false },
  });
  if (!service) return null;

  return (
    <>
      <SwitchRow
        icon={BellRing}
        label={t('host.background.label')}
        detail={t('host.background.detail')}
        value={isWanted}
        onChange={alerts.background.choose}
      />
      <Notice
        tone="warning"
        icon={BatteryLow}
        message={isWanted && isBatteryLimited && t('host.background.battery')}
        action={{
          label: t('common.permission.openSettings'),
          onPress: service.openBatterySettings,
        }}
      />
    </>
  );
}
