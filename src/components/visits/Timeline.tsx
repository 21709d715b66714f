import type { VisitDetail, VisitEvent } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/dates';
import { useNow } from '../../hooks/time';
import { dotted } from '../../utils/dotted';
import { eventTones, TimelineRow } from './TimelineRow';

interface TimelineProps {
  visit: VisitDetail;
}

export function Timeline({ visit }: TimelineProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();

  function wordsOf({ type, channel, actor_name: name }: VisitEvent) {
    if (type === 'notified' && (channel === 'app' || channel === 'email')) {
      return { title: t(`common.alerted.${channel}`) };
    }
    return {
      title:
        type === 'created' && visit.source === 'invite'
          ? t('common.status.invited')
          : t(`common.events.${type}`),
      detail: dotted(
        name && t('common.visit.by', { name }),
        channel && t(`common.channels.${channel}`),
      ),
    };
  }

  return (
    <View role="list" style={styles.list}>
      {visit.events.map(event => (
        <View key={event.id} role="listitem" accessible>
          <TimelineRow
            {...wordsOf(event)}
            tone={eventTones[event.type]}
            time={dates.when(event.at, visit.location.timezone, now)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
