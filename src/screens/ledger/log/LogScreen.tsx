import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Download from 'lucide-react-native/icons/download';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons';
import { EmptyState, LoadingState } from '../../../components/feedback';
import { ConnectionPill, InnerHeader } from '../../../components/headers';
import { SearchBox } from '../../../components/inputs';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { VisitPane } from '../../../components/visit-detail';
import { useVisitList } from '../../../hooks/api';
import { useIsWide } from '../../../hooks/layout';
import { useLogSearch } from '../../../hooks/ledger';
import { useUser } from '../../../hooks/session';
import { useDebounced } from '../../../hooks/time';
import type { ScreenProps } from '../../../types/routes';
import { FilterChips } from './FilterChips';
import { LogList } from './LogList';

export function LogScreen({ route, navigation }: ScreenProps<'Log'>) {
  const { t } = useTranslation();
  const { role } = useUser();
  const isWide = useIsWide();
  const filters = route.params ?? {};
  const [text, setText] = useLogSearch();
  const [selectedId, setSelectedId] = useState<string>();
  const query = { ...filters, q: useDebounced(text.trim(), 150) || undefined };
  const log = useVisitList(query, { keepPrevious: true });

  const clearFilters = () => navigation.replaceParams({});
  function showAll() {
    clearFilters();
    setText('');
  }
  const open = useCallback(
    (id: string) =>
      isWide ? setSelectedId(id) : navigation.navigate('VisitDetail', { id }),
    [isWide, navigation],
  );

  const empty = Object.values(query).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title={t('ledger.log.noMatch')}
      message={t('ledger.log.noMatchHelp')}
      action={{ label: t('ledger.log.showAll'), onPress: showAll }}
    />
  ) : (
    <EmptyState
      icon={BookOpenText}
      title={t('ledger.log.empty')}
      message={t('ledger.log.emptyHelp')}
    />
  );
  const tools = (
    <>
      {(isWide || role !== 'admin') && <ConnectionPill />}
      {role === 'admin' && (
        <Button
          compact
          variant="outline"
          icon={Download}
          label={t('ledger.export.title')}
          onPress={() => navigation.navigate('Export', filters)}
        />
      )}
    </>
  );

  return (
    <View style={styles.sideBySide}>
      <Screen
        width="full"
        scroll={false}
        header={<InnerHeader title={t('ledger.log.title')} right={tools} />}
      >
        <SearchBox
          label={t('ledger.log.search')}
          value={text}
          onChangeText={setText}
        />
        <FilterChips
          filters={filters}
          onChange={navigation.setParams}
          onClear={clearFilters}
        />
        <QueryState query={log}>
          {visits => (
            <LogList
              question={JSON.stringify(query)}
              visits={visits}
              selectedId={isWide ? selectedId : undefined}
              empty={log.isPlaceholderData ? <LoadingState /> : empty}
              onOpen={open}
              onEndReached={log.loadMore}
            />
          )}
        </QueryState>
      </Screen>
      {isWide && selectedId && (
        <VisitPane id={selectedId} onClose={() => setSelectedId(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
});
