import {
  ROLES,
  STAFF_STATES,
  type Role,
  type StaffMember,
  type StaffState,
} from '@anteroom/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback';
import { FilterChip } from '../../../components/filters';
import { SearchBox } from '../../../components/inputs';
import { ListGap, listStyles } from '../../../components/layout';
import { LongList } from '../../../components/lists';
import { QueryState } from '../../../components/queries';
import { usePagedEndpoint } from '../../../hooks/api';
import { useDebounced } from '../../../hooks/time';
import { space } from '../../../themes';
import { StaffCard } from './StaffCard';
import { UninvitedNotice } from './UninvitedNotice';

interface StaffListProps {
  selectedId?: string;
  onOpen: (id: string) => void;
}

export function StaffList({ selectedId, onOpen }: StaffListProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [role, setRole] = useState<Role>();
  const [state, setState] = useState<StaffState>();
  const q = useDebounced(text.trim()) || undefined;
  const staff = usePagedEndpoint(
    'listStaff',
    { query: { q, role, state } },
    { keepPrevious: true, live: false },
  );
  const renderPerson = useCallback(
    ({ item }: { item: StaffMember }) => (
      <StaffCard
        person={item}
        selected={item.id === selectedId}
        onPress={() => onOpen(item.id)}
      />
    ),
    [onOpen, selectedId],
  );

  return (
    <View style={styles.column}>
      <SearchBox
        label={t('manage.staff.search')}
        value={text}
        onChangeText={setText}
      />
      <View style={styles.filters}>
        <FilterChip
          title={t('manage.member.role')}
          value={role}
          onChoose={setRole}
          choices={[
            { value: undefined, label: t('manage.staff.anyRole') },
            ...ROLES.map(value => ({
              value,
              label: t(`common.roles.${value}`),
            })),
          ]}
        />
        <FilterChip
          title={t('manage.staff.state')}
          value={state}
          onChoose={setState}
          choices={[
            { value: undefined, label: t('manage.staff.anyState') },
            ...STAFF_STATES.map(value => ({
              value,
              label: t(`manage.states.${value}`),
            })),
          ]}
        />
      </View>
      <QueryState query={staff}>
        {people => (
          <LongList
            // A new search starts at the top.
            key={[q, role, state].join()}
            data={people}
            keyExtractor={person => person.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={listStyles.content}
            ItemSeparatorComponent={ListGap}
            onEndReached={staff.loadMore}
            ListHeaderComponent={q ? null : <UninvitedNotice />}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('common.noMatches.title')}
                message={t('manage.staff.noMatches')}
              />
            }
            renderItem={renderPerson}
          />
        )}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.md },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
