import {
  asksForDecision,
  asksIfLeft,
  wordedAs,
  type Alert,
  type AlertKind,
} from '@anteroom/contract';
import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../buttons';
import { StatusCard } from '../cards';
import { DecisionButtons, LeftButton } from '../decisions';
import { useAnnouncement } from '../feedback';
import { Icon } from '../text';
import { useDates } from '../../hooks/dates';
import { useIsLargeText } from '../../hooks/layout';
import { useServices } from '../../hooks/services';
import { useNow } from '../../hooks/time';
import { wordAlert } from '../../services/alerts';
import type { Tone } from '../../themes';

const tones: Record<AlertKind, Tone> = {
  waiting: 'warning',
  escalated: 'warning',
  arrived: 'success',
  group_arrived: 'success',
  cancelled: 'neutral',
  held: 'danger',
  held_at_desk: 'danger',
  overdue: 'danger',
  group_overdue: 'danger',
  roll_call: 'danger',
};

/** In place of initials, where the title is no one's name. */
const icons: Partial<Record<AlertKind, LucideIcon>> = {
  group_arrived: Users,
  group_overdue: Users,
  held: ShieldAlert,
  held_at_desk: ShieldAlert,
  roll_call: Siren,
};

/** Below this, the time beside the words would cut them short. */
const ROOM_FOR_TIME = 360;

interface AlertBannerProps {
  alert: Alert;
}

export function AlertBanner({ alert }: AlertBannerProps) {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const dates = useDates();
  const now = useNow();
  const { kind, visit, group } = alert;
  // Large words need all the room, and say what the icon and the tag do.
  const isPlain = useIsLargeText();
  const showsTime = useWindowDimensions().width >= ROOM_FOR_TIME && !isPlain;
  const topic = wordedAs(alert);
  const icon = isPlain ? undefined : icons[topic];
  const tag = { label: t(`host.alerts.${topic}.tag`), tone: tones[kind] };
  const { title, body } = wordAlert(alert);
  useAnnouncement(`${title} ${body}`);

  return (
    <View role="alert" aria-live="assertive">
      <StatusCard
        floating
        tone={tones[kind]}
        title={title}
        subtitle={body}
        tags={isPlain ? [] : [tag]}
        note={showsTime ? dates.elapsed(alert.raised_at, now) : undefined}
        leading={icon && <Icon icon={icon} color={tones[kind]} size={32} />}
        onPress={() =>
          alerts.open({ id: alert.subject_id, kind, visitId: visit.id })
        }
        trailing={
          <IconButton
            icon={X}
            color="muted"
            label={t('common.dismiss')}
            onPress={() => alerts.dismiss(alert)}
          />
        }
      >
        {asksForDecision(kind) ? (
          <DecisionButtons visit={visit} />
        ) : (
          asksIfLeft(kind) && (
            <LeftButton visit={visit} guests={group?.overdue} />
          )
        )}
      </StatusCard>
    </View>
  );
}
