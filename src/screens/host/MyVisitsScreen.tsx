import { FlashList } from '@shopify/flash-list';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../components/choices';
import { EmptyState } from '../../components/feedback';
import { MainHeader } from '../../components/headers';
import { ListGap, listStyles, Screen } from '../../components/layout';
import { QueryState } from '../../components/queries';
import {
  MY_VISITS_TABS,
  useBacklogInList,
  useMyVisits,
  type MyVisitsTab,
} from '../../hooks/my-visits';
import type { ScreenProps } from '../../types/routes';
import { MyVisitCard } from './MyVisitCard';
import { NotificationsNotice } from './NotificationsNotice';

const emptyIcons = {
  waiting: CircleCheck,
  upcoming: CalendarPlus,
  past: Clock,
};

export function MyVisitsScreen({ navigation }: ScreenProps<'MyVisits'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<MyVisitsTab>('waiting');
  const lists = useMyVisits();
  useBacklogInList();
  const invite = {
    label: t('host.myVisits.invite'),
    onPress: () => navigation.navigate('PreRegister'),
  };

  return (
    <Screen
      header={<MainHeader title={t('common.tabs.MyVisits')} />}
      width="list"
      scroll={false}
    >
      <SegmentedTabs
        tabs={MY_VISITS_TABS.map(value => ({
          value,
          label: t(`host.myVisits.${value}.tab`),
          count:
            (value === 'waiting' && lists.waiting.data?.length) || undefined,
        }))}
        value={tab}
        onChange={setTab}
      />
      <NotificationsNotice />
      <QueryState query={lists[tab]}>
        {visits =>
          visits.length > 0 ? (
            <FlashList
              key={tab}
              data={visits}
              keyExtractor={visit => visit.id}
              renderItem={({ item }) => <MyVisitCard visit={item} />}
              onEndReached={lists[tab].loadMore}
              maintainVisibleContentPosition={{ disabled: true }}
              // The sheets of a row are its children, and must get the first tap while a keyboard is up.
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={listStyles.content}
              ItemSeparatorComponent={ListGap}
            />
          ) : (
            <EmptyState
              icon={emptyIcons[tab]}
              title={t(`host.myVisits.${tab}.empty`)}
              message={t(`host.myVisits.${tab}.emptyHelp`)}
              action={tab === 'upcoming' ? invite : undefined}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
