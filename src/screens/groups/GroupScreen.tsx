import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback';
import { InnerHeader } from '../../components/headers';
import { SearchBox } from '../../components/inputs';
import { useInviteWords } from '../../components/invites';
import { ListGap, Screen, listStyles } from '../../components/layout';
import { LongList } from '../../components/lists';
import { QueryState } from '../../components/queries';
import { VisitCard } from '../../components/visits';
import { useVisitList } from '../../hooks/api';
import { useGroup } from '../../hooks/invites';
import { useDebounced, useNow } from '../../hooks/time';
import { space } from '../../themes';
import type { ScreenProps } from '../../types/routes';
import { GroupSummary } from './GroupSummary';

const SEARCH_FROM = 12;

export function GroupScreen({ route, navigation }: ScreenProps<'Group'>) {
  const { t } = useTranslation();
  const words = useInviteWords();
  const now = useNow();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const summary = useGroup(route.params.id);
  const guests = useVisitList(
    { group_id: route.params.id, order: 'soonest', q },
    { keepPrevious: true },
  );

  return (
    <Screen header={<InnerHeader title={t('groups.title')} />} scroll={false}>
      <QueryState query={summary}>
        {group => (
          <LongList
            data={guests.data}
            keyExtractor={visit => visit.id}
            renderItem={({ item: visit }) => (
              <VisitCard
                visit={visit}
                subtitle={visit.visitor?.company ?? visit.visitor?.email ?? ''}
                tags={[words.tag(visit, now)]}
                onPress={() =>
                  navigation.push('InviteDetail', { id: visit.id })
                }
              />
            )}
            ListHeaderComponent={
              <View style={styles.head}>
                <GroupSummary group={group} />
                {(group.guests >= SEARCH_FROM || search !== '') && (
                  <SearchBox
                    label={t('groups.search')}
                    value={search}
                    onChangeText={setSearch}
                  />
                )}
              </View>
            }
            ListEmptyComponent={
              <QueryState query={guests}>
                {() => (
                  <EmptyState
                    title={t('common.noMatches.title')}
                    message={t('common.noMatches.message')}
                  />
                )}
              </QueryState>
            }
            onEndReached={guests.loadMore}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={listStyles.content}
            ItemSeparatorComponent={ListGap}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, paddingBottom: space.md },
});
