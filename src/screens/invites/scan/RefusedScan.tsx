import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';
import { useInviteWords } from '../../../components/invites';
import { useEndpoint } from '../../../hooks/api';
import { errorText, type ApiError } from '../../../services/api';
import { Departure } from './Departure';
import { Verdict } from './Verdict';

function lookOf({ code }: ApiError) {
  switch (code) {
    case 'already_checked_in':
      return { tone: 'info', icon: LogOut } as const;
    case 'wrong_day':
    case 'invite_used':
      return { tone: 'warning', icon: CalendarX } as const;
    case 'host_inactive':
      return { tone: 'warning', icon: UserX } as const;
    case 'held':
      return { tone: 'warning', icon: ShieldAlert } as const;
    default:
      return { tone: 'danger', icon: CircleX } as const;
  }
}

interface RefusedScanProps {
  refusal: ApiError;
  onDone: () => void;
}

/** Why a code let no one in, and what the desk can do instead. */
export function RefusedScan({ refusal, onDone }: RefusedScanProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useInviteWords();
  const id = refusal.visitId ?? '';
  const visit = useEndpoint(
    'getVisit',
    { params: { id } },
    { enabled: !!id },
  ).data;
  if (visit && refusal.code === 'already_checked_in') {
    return <Departure visit={visit} onDone={onDone} />;
  }

  const needsHost = refusal.code === 'host_inactive';
  const offersWalkIn =
    needsHost || refusal.code === 'wrong_day' || refusal.code === 'invite_used';
  const reason =
    refusal.code === 'held' && visit?.refused
      ? t('common.events.refused')
      : errorText(refusal);
  return (
    <Verdict
      {...lookOf(refusal)}
      title={needsHost ? t('invites.scan.hostGone') : reason}
      name={visit && words.name(visit)}
      detail={visit && words.window(visit)}
    >
      <Notice
        tone="neutral"
        message={
          refusal.code === 'held' &&
          visit?.refused === false &&
          t('desk.waiting.heldHelp')
        }
      />
      {offersWalkIn && (
        <Button
          label={t(
            needsHost ? 'invites.scan.otherHost' : 'invites.scan.walkIn',
          )}
          onPress={() => {
            onDone();
            navigation.navigate('WalkIn', { fromVisitId: id });
          }}
        />
      )}
      <LinkButton label={t('common.dismiss')} onPress={onDone} />
    </Verdict>
  );
}
