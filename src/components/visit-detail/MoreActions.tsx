import { may, type Visit, type VisitAction } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/session';
import { PrintBadge } from '../badges';
import { IconRow } from '../cards';
import { InviteAgainButton } from '../invites';
import { DeleteVisit } from './DeleteVisit';

interface MoreActionsProps {
  visit: Visit;
  onDeleted: () => void;
}

export function MoreActions({ visit, onDeleted }: MoreActionsProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  const { id } = visit;
  const can = (action: VisitAction) => may(user, action, visit, new Date());
  return (
    <>
      <PrintBadge visit={visit} />
      <InviteAgainButton visit={visit} />
      <View>
        {can('remind') && (
          <IconRow
            icon={Hourglass}
            label={t('ledger.visit.waiting')}
            onPress={() => navigate('Waiting', { id })}
          />
        )}
        {can('edit_invite') && (
          <IconRow
            icon={Mail}
            label={t('ledger.visit.invitation')}
            onPress={() => navigate('InviteDetail', { id })}
          />
        )}
        {can('correct') && (
          <IconRow
            icon={Pencil}
            label={t('desk.details.CorrectVisit')}
            onPress={() => navigate('CorrectVisit', { id })}
          />
        )}
        {can('delete') && <DeleteVisit visit={visit} onDeleted={onDeleted} />}
      </View>
    </>
  );
}
