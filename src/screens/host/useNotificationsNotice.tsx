import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback';
import { usePermission } from '../../hooks/permissions';

/** A hook, so that the permission is not read afresh, with a jump, by each tab's list. */
export function useNotificationsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, refresh } = usePermission('notifications');
  useEffect(
    () => navigation.addListener('focus', refresh),
    [navigation, refresh],
  );
  if (status !== 'askable' && status !== 'blocked') return null;

  return (
    <Notice
      tone={status === 'blocked' ? 'warning' : 'info'}
      icon={BellOff}
      message={t(`host.notifications.${status}`)}
      action={{
        label: t('host.notifications.turnOn'),
        onPress: () => navigation.navigate('Notifications'),
      }}
    />
  );
}
