import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Notice } from '../../components/feedback';
import { SearchBox } from '../../components/inputs';
import { Scroller, Section, listStyles } from '../../components/layout';
import { searchTopics, type Topic, type TopicId } from '../../i18n/guides';
import { space } from '../../themes';
import { TopicRows } from './TopicRows';

interface TopicListProps {
  topics: Topic[];
  selected?: TopicId;
  notice: string | false;
  search: string;
  onSearch: (text: string) => void;
  onOpen: (id: TopicId) => void;
}

export function TopicList({
  topics,
  notice,
  search,
  onSearch,
  ...rows
}: TopicListProps) {
  const { t } = useTranslation();
  const query = search.trim();
  const guides = [...new Set(topics.map(({ guide }) => guide))];
  const matches = query ? searchTopics(topics, query) : undefined;

  return (
    <>
      <SearchBox
        label={t('help.search')}
        value={search}
        onChangeText={onSearch}
      />
      {/* Keyed, so that each search starts at its best match. */}
      <Scroller key={query} contentStyle={[styles.list, listStyles.content]}>
        <Notice tone="neutral" message={!query && notice} />
        {!matches &&
          guides.map(guide => (
            <Section key={guide} title={t(`help.guides.${guide}`)}>
              <TopicRows
                topics={topics.filter(topic => topic.guide === guide)}
                {...rows}
              />
            </Section>
          ))}
        {!!matches?.length && <TopicRows topics={matches} {...rows} />}
        {matches?.length === 0 && (
          <EmptyState
            title={t('common.noMatches.title')}
            message={t('common.noMatches.message')}
          />
        )}
      </Scroller>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingTop: space.md },
});
