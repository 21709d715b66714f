import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTiles } from '../../../components/buttons';
import { SegmentedTabs } from '../../../components/choices';
import { Text } from '../../../components/text';
import { useDeskVisits } from '../../../hooks/desk';
import { useIsWide } from '../../../hooks/layout';
import { space } from '../../../themes';
import { dotted } from '../../../utils/dotted';
import { DeskList, type DeskListName } from './DeskList';
import { WaitingList } from './WaitingList';

interface DeskBoardProps {
  locationId: string;
}

export function DeskBoard({ locationId }: DeskBoardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isWide = useIsWide();
  const [shown, setShown] = useState<DeskListName>('onSite');
  const lists = [
    {
      value: 'onSite',
      label: t('desk.lists.onSite.title'),
      count: useDeskVisits('onSite', locationId).data?.length,
    },
    {
      value: 'expected',
      label: t('desk.lists.expected.title'),
      count: useDeskVisits('expected', locationId).data?.length,
    },
  ] as const;

  const tiles = (
    <ActionTiles
      actions={[
        {
          label: t('desk.walkIn.title'),
          icon: UserPlus,
          onPress: () => navigate('WalkIn'),
        },
        {
          label: t('common.mainActions.ScanQr'),
          icon: ScanQrCode,
          onPress: () => navigate('ScanQr'),
        },
        {
          label: t('desk.checkout.title'),
          icon: LogOut,
          onPress: () => navigate('CheckOut'),
        },
      ]}
    />
  );

  if (!isWide) {
    return (
      <DeskList list={shown} locationId={locationId}>
        {tiles}
        <WaitingList locationId={locationId} />
        <SegmentedTabs tabs={lists} value={shown} onChange={setShown} />
      </DeskList>
    );
  }
  return (
    <>
      {tiles}
      <View style={styles.columns}>
        {lists.map(({ value, label, count }) => (
          <DeskList key={value} list={value} locationId={locationId}>
            {value === 'onSite' && (
              <WaitingList titled locationId={locationId} />
            )}
            <Text variant="title" heading={2}>
              {dotted(label, count?.toString())}
            </Text>
          </DeskList>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: space.xl,
    marginTop: space.sm,
  },
});
