import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Scroller, Section, listStyles } from '../../components/layout';
import { Text } from '../../components/text';
import type { Topic, TopicId } from '../../i18n/guides';
import { space } from '../../themes';
import { GuideMarkdown } from './GuideMarkdown';
import { signposts } from './signposts';
import { TopicRows } from './TopicRows';

interface TopicPageProps {
  topic: Topic;
  /** All that this reader may open. */
  topics: Topic[];
  onOpen: (id: TopicId) => void;
}

export function TopicPage({ topic, topics, onOpen }: TopicPageProps) {
  const { t } = useTranslation();
  const related = signposts[topic.id].related.flatMap(id =>
    topics.filter(other => other.id === id),
  );

  return (
    <Scroller contentStyle={[styles.page, listStyles.content]}>
      <View role="article" style={styles.article}>
        <View>
          <Text color="muted">{t(`help.guides.${topic.guide}`)}</Text>
          <Text variant="welcome" heading={2}>
            {topic.title}
          </Text>
        </View>
        <GuideMarkdown source={topic.body} />
      </View>
      {related.length > 0 && (
        <Section title={t('help.related')}>
          <TopicRows topics={related} onOpen={onOpen} />
        </Section>
      )}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  // About 80 letters a line.
  page: { gap: space.xl, maxWidth: 640 },
  article: { gap: space.md },
});
