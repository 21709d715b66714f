import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback';
import { useVisitList } from '../../../hooks/api';

/** An administrator also decides for deactivated hosts and when the desk asks, at whichever location. */
export function WaitingNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useVisitList({ waiting_on: 'me' }, { whole: true });
  const count = waiting.data?.length;
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      icon={BellRing}
      message={t('ledger.dashboard.waiting', { count })}
      action={{
        label: t('ledger.dashboard.review'),
        onPress: () => navigation.navigate('MyVisits'),
      }}
    />
  );
}
