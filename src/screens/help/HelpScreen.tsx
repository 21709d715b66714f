import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { InnerHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import { useIsWide } from '../../hooks/layout';
import { useUser } from '../../hooks/session';
import { bestLanguage } from '../../i18n';
import { topicsFor, type TopicId } from '../../i18n/guides';
import { space } from '../../themes';
import type { ScreenProps } from '../../types/routes';
import { TopicList } from './TopicList';
import { TopicPage } from './TopicPage';

export function HelpScreen({ route, navigation }: ScreenProps<'Help'>) {
  const { t, i18n } = useTranslation();
  const isWide = useIsWide();
  const { role } = useUser();
  const language = bestLanguage(i18n.languages);
  const topics = useMemo(() => topicsFor(role, language), [role, language]);
  // Kept here, as the list goes when a tablet is turned upright.
  const [search, setSearch] = useState('');

  const wanted = route.params?.topic;
  const found = topics.find(({ id }) => id === wanted);
  const shown = isWide ? (found ?? topics[0]) : found;

  function open(topic: TopicId) {
    if (isWide) {
      navigation.setParams({ topic });
    } else {
      Keyboard.dismiss();
      navigation.push('Help', { topic });
    }
  }

  return (
    <Screen
      scroll={false}
      width={isWide ? 'full' : 'list'}
      offlineMessage={false}
      header={<InnerHeader title={t('settings.help')} />}
    >
      <View style={styles.columns}>
        {(isWide || !shown) && (
          <View style={isWide ? styles.side : styles.rest}>
            <TopicList
              topics={topics}
              selected={shown?.id}
              notice={!!wanted && !found && t('help.noSuchTopic')}
              search={search}
              onSearch={setSearch}
              onOpen={open}
            />
          </View>
        )}
        {shown && (
          <View key={shown.id} style={styles.rest}>
            <TopicPage topic={shown} topics={topics} onOpen={open} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.xxl },
  side: { width: '38%', maxWidth: 380 },
  rest: { flex: 1 },
});
