import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons';
import { StatusCard } from '../../../components/cards';
import { EmptyState } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { SearchBox } from '../../../components/inputs';
import { ListGap, Screen, listStyles } from '../../../components/layout';
import { LongList } from '../../../components/lists';
import { QueryState } from '../../../components/queries';
import { usePagedEndpoint } from '../../../hooks/api';
import { useIsWide } from '../../../hooks/layout';
import { useDebounced } from '../../../hooks/time';
import type { ScreenProps } from '../../../types/routes';

export function WatchlistScreen({ navigation }: ScreenProps<'Watchlist'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim()) || undefined;
  const watchlist = usePagedEndpoint(
    'listWatchlist',
    { query: { q } },
    { keepPrevious: true, live: false, persist: false },
  );

  const addButton = (
    <Button
      compact={isWide}
      icon={Plus}
      label={t('security.watchlist.add')}
      onPress={() => navigation.navigate('NewWatchlistEntry')}
    />
  );
  const nothing = q ? 'common.noMatches' : 'security.watchlist.empty';

  return (
    <Screen
      width="list"
      scroll={false}
      header={
        <InnerHeader
          title={t('security.watchlist.title')}
          right={isWide && addButton}
        />
      }
      footer={!isWide && addButton}
    >
      <SearchBox
        label={t('security.watchlist.search')}
        value={text}
        onChangeText={setText}
      />
      <QueryState query={watchlist}>
        {entries => (
          <LongList
            key={q}
            data={entries}
            keyExtractor={entry => entry.id}
            renderItem={({ item: { id, full_name, reason } }) => (
              <StatusCard
                tone="danger"
                title={full_name}
                subtitle={reason}
                onPress={() =>
                  navigation.navigate('EditWatchlistEntry', { id })
                }
              />
            )}
            ItemSeparatorComponent={ListGap}
            ListEmptyComponent={
              <EmptyState
                icon={q ? SearchX : ShieldCheck}
                title={t(`${nothing}.title`)}
                message={t(`${nothing}.message`)}
              />
            }
            onEndReached={watchlist.loadMore}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={listStyles.content}
          />
        )}
      </QueryState>
    </Screen>
  );
}
