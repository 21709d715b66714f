import {
  asksForDecision,
  type Alert,
  type AlertKind,
} from '@anteroom/contract';
import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons';
import { StatusCard } from '../../components/cards';
import { DecisionButtons, LeftButton } from '../../components/decisions';
import { useAnnouncement } from '../../components/feedback';
import { Icon } from '../../components/text';
import { useDates } from '../../hooks/dates';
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
  overdue: 'danger',
  roll_call: 'danger',
};

/** In place of initials, where the title is no one's name. */
const icons: Partial<Record<AlertKind, LucideIcon>> = {
  group_arrived: Users,
  held: ShieldAlert,
  roll_call: Siren,
};

interface AlertBannerProps {
  alert: Alert;
}

export function AlertBanner({ alert }: AlertBannerProps) {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const dates = useDates();
  const now = useNow();
  const { kind, visit } = alert;
  const { title, body } = wordAlert(alert);
  useAnnouncement(`${title} ${body}`);

  return (
    <View role="alert" aria-live="assertive">
      <StatusCard
        floating
        tone={tones[kind]}
        title={title}
        subtitle={body}
        tags={[{ label: t(`host.alerts.${kind}.tag`), tone: tones[kind] }]}
        note={dates.elapsed(alert.raised_at, now)}
        leading={
          icons[kind] && (
            <Icon icon={icons[kind]} color={tones[kind]} size={32} />
          )
        }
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
          kind === 'overdue' && <LeftButton visit={visit} />
        )}
      </StatusCard>
    </View>
  );
}
