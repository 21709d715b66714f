import { isOverdue, matchesSearch, type Visit } from '@anteroom/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback';
import { ExpectedCard } from '../../../components/invites';
import { ListGap, listStyles } from '../../../components/layout';
import { LongList } from '../../../components/lists';
import { QueryState } from '../../../components/queries';
import { useDeskVisits } from '../../../hooks/desk';
import { useIsWide } from '../../../hooks/layout';
import { useNow } from '../../../hooks/time';
import { space } from '../../../themes';
import { DeskSearch } from './DeskSearch';
import { OnSiteCard } from './OnSiteCard';

const kinds = {
  onSite: { Row: OnSiteCard, emptyIcon: DoorOpen, searchFrom: 8 },
  expected: { Row: ExpectedCard, emptyIcon: CalendarCheck, searchFrom: 1 },
};

export type DeskListName = keyof typeof kinds;

function overdueFirst(visits: Visit[], now: Date) {
  const overdue = new Set(visits.filter(visit => isOverdue(visit, now)));
  return [...overdue, ...visits.filter(visit => !overdue.has(visit))];
}

interface DeskListProps {
  list: DeskListName;
  locationId: string;
  /** Offers the search however short the list is. */
  searchable?: boolean;
  /** Scrolls with the list, above it. */
  children?: ReactNode;
}

export function DeskList({
  list,
  locationId,
  searchable,
  children,
}: DeskListProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const now = useNow();
  const query = useDeskVisits(list, locationId);
  const [searches, setSearches] = useState({ onSite: '', expected: '' });
  const text = searches[list];
  const { Row, emptyIcon, searchFrom } = kinds[list];
  const { data } = query;

  const visits = useMemo(() => {
    const found = data?.filter(({ visitor, host }) =>
      matchesSearch(text, visitor?.full_name, visitor?.company, host.full_name),
    );
    return overdueFirst(found ?? [], now);
  }, [data, now, text]);

  const renderRow = useCallback(
    // Keyed, or a recycled row would carry a swipe over to another visitor.
    ({ item }: { item: Visit }) => <Row key={item.id} visit={item} />,
    [Row],
  );

  const empty = text ? (
    <EmptyState
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  ) : (
    <EmptyState
      icon={emptyIcon}
      title={t(`desk.lists.${list}.empty`)}
      message={t(`desk.lists.${list}.emptyHelp`)}
    />
  );

  return (
    <View testID={`desk-${list}`} style={styles.list}>
      <LongList
        data={visits}
        keyExtractor={visit => visit.id}
        renderItem={renderRow}
        ItemSeparatorComponent={ListGap}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listStyles.content}
        ListEmptyComponent={data && empty}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <QueryState query={query}>
              {all =>
                (searchable || text !== '' || all.length >= searchFrom) && (
                  <DeskSearch
                    key={list}
                    label={t(`desk.lists.${list}.search`)}
                    text={text}
                    matches={visits.length}
                    // On a phone the keyboard would cover the list.
                    holdsFocus={searchable && isWide}
                    onChangeText={typed =>
                      setSearches({ ...searches, [list]: typed })
                    }
                  />
                )
              }
            </QueryState>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The gap above scrolls with the list, or rows would be cut off short of the header's rule.
  list: { flex: 1, marginTop: -space.md },
  header: { gap: 10, paddingTop: space.md, paddingBottom: 10 },
});
