import type { Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/feedback';
import { UpcomingCard } from '../../components/invites';
import { ListGap, listStyles } from '../../components/layout';
import { LongList } from '../../components/lists';
import type { MyVisitsTab } from '../../hooks/my-visits';
import { useUser } from '../../hooks/session';
import { MyVisitCard } from './MyVisitCard';

const emptyIcons = {
  waiting: CircleCheck,
  upcoming: CalendarPlus,
  past: Clock,
};

interface MyVisitsListProps {
  tab: MyVisitsTab;
  visits: Visit[];
  /** These two scroll with the list. */
  tabs: ReactNode;
  notice: ReactNode;
  selectedId?: string;
  onOpen: (id: string) => void;
  onEndReached: () => void;
}

export function MyVisitsList({
  tab,
  visits,
  tabs,
  notice,
  selectedId,
  onOpen,
  onEndReached,
}: MyVisitsListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Everyone else has it as the bar's raised action.
  const offersInvite = useUser().role === 'receptionist' && tab === 'upcoming';
  const invite = {
    label: t('host.myVisits.invite'),
    onPress: () => navigation.navigate('PreRegister'),
  };

  return (
    <LongList
      data={visits}
      keyExtractor={visit => visit.id}
      renderItem={({ item }) =>
        tab === 'upcoming' ? (
          <UpcomingCard visit={item} />
        ) : (
          <MyVisitCard
            visit={item}
            selected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )
      }
      ListHeaderComponent={
        <>
          {tabs}
          {tabs && <ListGap />}
          {notice}
          {notice && <ListGap />}
          {offersInvite && visits.length > 0 && (
            <>
              <Button variant="accent" icon={CalendarPlus} {...invite} />
              <ListGap />
            </>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={emptyIcons[tab]}
          title={t(`host.myVisits.${tab}.empty`)}
          message={t(`host.myVisits.${tab}.emptyHelp`)}
          action={tab === 'upcoming' ? invite : undefined}
        />
      }
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      // The sheets of a row are its children, and must get the first tap while a keyboard is up.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
      ItemSeparatorComponent={ListGap}
    />
  );
}
