import {
  headcount,
  matchesSearch,
  type ListedPerson,
  type RollCall,
} from '@anteroom/contract';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRows } from '../../components/cards';
import { SegmentedTabs } from '../../components/choices';
import { EmptyState } from '../../components/feedback';
import { SearchBox } from '../../components/inputs';
import { ListGap, listStyles } from '../../components/layout';
import { LongList } from '../../components/lists';
import { Text } from '../../components/text';
import { useRollCallActions } from '../../hooks/roll-call';
import { space } from '../../themes';
import { PersonRow } from './PersonRow';
import { PersonSheet } from './PersonSheet';
import { useRollCallWords } from './useRollCallWords';

const SEARCH_FROM = 8;
const TABS = ['all', 'missing', 'safe'] as const;
type Tab = (typeof TABS)[number];

interface PeopleListProps {
  rollCall: RollCall;
  /** Scrolls away with the first rows. */
  lead: ReactNode;
}

// While it lasts no row moves when it is ticked, or a second tap would tick someone else.
const inOrder = ({ people, ended_at }: RollCall) =>
  ended_at
    ? [
        ...people.filter(person => !person.safe_at),
        ...people.filter(person => person.safe_at),
      ]
    : people;

function narrow(people: ListedPerson[], tab: Tab, search: string) {
  return people.filter(
    ({ safe_at, full_name, company, host_name }) =>
      (tab === 'all' || !!safe_at === (tab === 'safe')) &&
      (!search || matchesSearch(search, full_name, company, host_name)),
  );
}

export function PeopleList({ rollCall, lead }: PeopleListProps) {
  const { t } = useTranslation();
  const words = useRollCallWords();
  const { mark } = useRollCallActions();
  const [tab, setTab] = useState<Tab>('all');
  const [search, setSearch] = useState('');
  const [openedId, setOpenedId] = useState<string>();
  const { people, ended_at, location } = rollCall;
  const { safe, total } = headcount(people);
  const counts = { all: total, missing: total - safe, safe };
  const opened = people.find(person => person.id === openedId);

  return (
    <>
      <LongList
        data={narrow(inOrder(rollCall), tab, search)}
        keyExtractor={person => person.id}
        renderItem={({ item: person }) => (
          <PersonRow
            person={person}
            onOpen={() => setOpenedId(person.id)}
            onMark={
              ended_at
                ? undefined
                : () =>
                    mark(rollCall, {
                      person_id: person.id,
                      safe: !person.safe_at,
                    })
            }
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listStyles.content}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <View style={styles.top}>
            {lead}
            <Text color="muted">{t('rollCall.noStaff')}</Text>
            {!!ended_at && <DetailRows rows={words.facts(rollCall)} />}
            <SegmentedTabs
              tabs={TABS.map(value => ({
                value,
                label: t(`rollCall.list.${value}`),
                count: counts[value],
              }))}
              value={tab}
              onChange={setTab}
            />
            {total >= SEARCH_FROM && (
              <SearchBox
                label={t('rollCall.list.search')}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title={t(
              search ? 'common.noMatches.title' : `rollCall.list.empty.${tab}`,
            )}
            message={t('rollCall.list.emptyHelp')}
          />
        }
      />
      {opened && (
        <PersonSheet
          person={opened}
          timezone={location.timezone}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingBottom: space.md },
});
