import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '../../hooks/api';
import { Notice } from '../feedback';

export function ReviewsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visits = useEndpoint('listReviews', {}).data?.items ?? [];
  const [first, second] = visits;
  if (!first) return null;
  return (
    <Notice
      tone="danger"
      icon={ShieldAlert}
      message={t('security.review.waiting', { count: visits.length })}
      action={{
        label: t('security.review.open'),
        onPress: () =>
          second
            ? navigation.navigate('Security')
            : navigation.navigate('VisitDetail', { id: first.id }),
      }}
    />
  );
}
