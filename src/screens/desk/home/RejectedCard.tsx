import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/buttons';
import { useVisitWords, VisitCard } from '../../../components/visits';
import { useEndpoint } from '../../../hooks/api';
import { rejectionDismissed } from '../../../redux';

interface RejectedCardProps {
  id: string;
  locationId: string;
}

export function RejectedCard({ id, locationId }: RejectedCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const words = useVisitWords();
  const visit = useEndpoint('getVisit', { params: { id } }).data;

  return (
    visit?.location_id === locationId && (
      <VisitCard
        visit={visit}
        onPress={() => navigate('Waiting', { id })}
        trailing={
          <IconButton
            icon={X}
            color="muted"
            label={`${t('common.dismiss')}: ${words.name(visit)}`}
            onPress={() => dispatch(rejectionDismissed(id))}
          />
        }
      />
    )
  );
}
