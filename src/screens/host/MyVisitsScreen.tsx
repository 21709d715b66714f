import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DockedBanners, useWhileInView } from '../../components/alerts';
import { SegmentedTabs } from '../../components/choices';
import { MainHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import { QueryState } from '../../components/queries';
import { VisitPane } from '../../components/visit-detail';
import { useIsLargeText, useIsWide } from '../../hooks/layout';
import {
  MY_VISITS_TABS,
  useMyVisits,
  type MyVisitsTab,
} from '../../hooks/my-visits';
import { useServices } from '../../hooks/services';
import type { ScreenProps } from '../../types/routes';
import { MyVisitsList } from './MyVisitsList';
import { useNotificationsNotice } from './useNotificationsNotice';

export function MyVisitsScreen({ navigation }: ScreenProps<'MyVisits'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const [tab, setTab] = useState<MyVisitsTab>('waiting');
  const [openedId, setOpenedId] = useState<string>();
  const selectedId = isWide ? openedId : undefined;
  const lists = useMyVisits();
  const notice = useNotificationsNotice();
  useWhileInView(useServices().alerts.banners.lowerBacklog);

  const open = (id: string) =>
    isWide ? setOpenedId(id) : navigation.navigate('VisitDetail', { id });

  // In large text, whatever stayed in place would leave the list no room.
  const tabsScroll = isLargeText && !!lists[tab].data;
  const tabs = (
    <SegmentedTabs
      tabs={MY_VISITS_TABS.map(value => ({
        value,
        label: t(`host.myVisits.${value}.tab`),
        count: (value === 'waiting' && lists.waiting.data?.length) || undefined,
      }))}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <View style={styles.sideBySide}>
      <Screen
        header={<MainHeader title={t('common.tabs.MyVisits')} />}
        width="list"
        scroll={false}
      >
        {!tabsScroll && tabs}
        {!lists[tab].data && !isLargeText && notice}
        <QueryState query={lists[tab]}>
          {visits => (
            <MyVisitsList
              key={tab}
              tab={tab}
              visits={visits}
              tabs={tabsScroll && tabs}
              notice={notice}
              selectedId={selectedId}
              onOpen={open}
              onEndReached={lists[tab].loadMore}
            />
          )}
        </QueryState>
        <DockedBanners />
      </Screen>
      {selectedId && (
        <VisitPane id={selectedId} onClose={() => setOpenedId(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
});
