import type { Group } from '@anteroom/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../components/buttons';
import { Card } from '../../components/cards';
import { LeftButton } from '../../components/decisions';
import { Notice } from '../../components/feedback';
import {
  CancelButton,
  RescheduleSheet,
  useInviteWords,
} from '../../components/invites';
import { Track } from '../../components/progress';
import { Text } from '../../components/text';
import { useAction } from '../../hooks/api';
import { useUser } from '../../hooks/session';
import { dotted } from '../../utils/dotted';

interface GroupSummaryProps {
  group: Group;
}

export function GroupSummary({ group }: GroupSummaryProps) {
  const { t } = useTranslation();
  const user = useUser();
  const words = useInviteWords();
  const [isMoving, setMoving] = useState(false);
  const reschedule = useAction('rescheduleGroup');
  const cancel = useAction('cancelGroup');
  const { visit, guests, arrived, invited, queued, failed, overdue } = group;
  const params = { id: group.id };
  const mayChange =
    invited > 0 && (user.role === 'admin' || user.id === visit.host_id);

  return (
    <>
      <Card>
        <Text variant="figure" heading={2}>
          {guests > 0 ? words.arrivals(group) : t('common.status.cancelled')}
        </Text>
        <Track done={arrived} total={guests} />
        <View>
          <Text variant="row">{words.window(visit)}</Text>
          <Text color="muted">
            {dotted(visit.purpose, visit.location.name, visit.host.full_name)}
          </Text>
        </View>
      </Card>
      <Notice message={queued > 0 && t('groups.queued', { count: queued })} />
      <Notice
        tone="danger"
        message={failed > 0 && t('groups.failed', { count: failed })}
      />
      <Notice
        tone="success"
        message={
          invited > 0 && queued + failed + arrived === 0 && t('groups.allSent')
        }
      />
      {group.last_overdue && (
        <>
          <Notice
            tone="warning"
            message={
              overdue > 1
                ? t('groups.overdue', { guests: overdue })
                : t('groups.oneOverdue', {
                    name: words.name(group.last_overdue),
                  })
            }
          />
          <LeftButton visit={group.last_overdue} guests={overdue} />
        </>
      )}
      {mayChange && (
        <ButtonRow>
          <Button
            compact
            variant="outline"
            icon={CalendarClock}
            label={t('groups.moveAll')}
            onPress={() => setMoving(true)}
          />
          <CancelButton
            label={t('groups.cancelAll')}
            question={t('groups.cancelQuestion', { count: invited })}
            message={t('groups.cancelMessage')}
            repeats={visit.invite?.repeats}
            onCancel={every_date =>
              cancel.mutateAsync({ params, body: { every_date } })
            }
          />
        </ButtonRow>
      )}
      {isMoving && (
        <RescheduleSheet
          visit={visit}
          message={t('groups.moveMessage')}
          onSave={body => reschedule.mutateAsync({ params, body })}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
