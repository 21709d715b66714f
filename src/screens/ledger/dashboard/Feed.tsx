import type { FeedEntry } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons';
import { Section } from '../../../components/layout';
import { Text } from '../../../components/text';
import { TimelineRow, eventTones } from '../../../components/visits';
import { useDates, useZoneMark } from '../../../hooks/dates';
import { useNow } from '../../../hooks/time';
import { space } from '../../../themes';
import { dotted } from '../../../utils/dotted';

interface FeedProps {
  entries: FeedEntry[];
}

export function Feed({ entries }: FeedProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const marked = useZoneMark();
  const now = useNow();

  function rowOf({ type, source, channel, location, at, ...names }: FeedEntry) {
    const isArrival = type === 'created' && source === 'walk_in';
    return {
      tone: isArrival ? 'warning' : eventTones[type],
      title: t(`ledger.feed.${isArrival ? 'arrived' : type}`, {
        name: names.visitor_name ?? t('ledger.feed.someone'),
        host: names.host_name,
      }),
      detail: dotted(location.name, channel && t(`common.channels.${channel}`)),
      time: marked(
        dates.when(at, location.timezone, now),
        at,
        location.timezone,
      ),
    };
  }

  return (
    <Section title={t('ledger.dashboard.feed')}>
      {entries.length === 0 && (
        <Text color="muted">{t('ledger.dashboard.emptyFeed')}</Text>
      )}
      <View>
        {entries.map(entry => (
          <Touchable
            key={entry.id}
            onPress={() =>
              navigation.navigate('VisitDetail', { id: entry.visit_id })
            }
            style={styles.entry}
          >
            <TimelineRow {...rowOf(entry)} />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.xs },
});
