import type { Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { Button } from '../buttons';

interface InviteAgainButtonProps {
  visit: Visit;
}

/** Drawn only for a visit that is over, to its host or an administrator. */
export function InviteAgainButton({ visit }: InviteAgainButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isOver = ['checked_out', 'cancelled', 'expired', 'rejected'].includes(
    visit.status,
  );
  const mayInvite = user.role === 'admin' || user.id === visit.host_id;
  if (!isOver || !mayInvite || !visit.visitor || visit.held) return null;
  return (
    <Button
      variant="accent"
      icon={CalendarPlus}
      label={t('invites.again')}
      onPress={() =>
        navigation.navigate('PreRegister', { fromVisitId: visit.id })
      }
    />
  );
}
