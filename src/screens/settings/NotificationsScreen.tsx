import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { BackgroundRows } from '../../components/alerts';
import { EmptyState, PermissionExplainer } from '../../components/feedback';
import { InnerHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import { usePermission } from '../../hooks/permissions';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { status, request, openSettings } = usePermission('notifications');

  return (
    <Screen header={<InnerHeader title={t('settings.notifications.title')} />}>
      {status === 'granted' && <BackgroundRows />}
      {status === 'granted' && (
        <EmptyState
          icon={Bell}
          tone="success"
          title={t('settings.notifications.on')}
          message={t('settings.notifications.whyMessage')}
          action={
            openSettings && {
              label: t('common.permission.openSettings'),
              onPress: openSettings,
            }
          }
        />
      )}
      {(status === 'askable' || status === 'blocked') && (
        <PermissionExplainer
          icon={Bell}
          title={t('settings.notifications.why')}
          message={t('settings.notifications.whyMessage')}
          denied={status === 'blocked'}
          onAllow={request}
          onOpenSettings={openSettings}
        />
      )}
      {status === 'unavailable' && (
        <EmptyState
          icon={BellOff}
          title={t('settings.notifications.unavailable')}
          message={t('settings.notifications.unavailableMessage')}
        />
      )}
    </Screen>
  );
}
