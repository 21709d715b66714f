import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import FileUp from 'lucide-react-native/icons/file-up';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../../components/buttons';
import { EmptyState } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { Screen, listStyles } from '../../../components/layout';
import { useIsWide } from '../../../hooks/layout';
import { space } from '../../../themes';
import type { ScreenProps } from '../../../types/routes';
import { StaffList } from './StaffList';
import { StaffPane } from './StaffPane';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string>();
  const open = useCallback(
    (id: string) =>
      isWide ? setSelectedId(id) : navigation.navigate('StaffMember', { id }),
    [isWide, navigation],
  );

  const importButton = (
    <Button
      compact={isWide}
      variant="outline"
      icon={FileUp}
      label={t('manage.staff.import')}
      onPress={() => navigation.navigate('ImportStaff')}
    />
  );
  const inviteButton = (
    <Button
      compact={isWide}
      icon={UserPlus}
      label={t('manage.staff.inviteShort')}
      onPress={() => navigation.navigate('InviteStaff')}
    />
  );

  return (
    <Screen
      scroll={false}
      width="full"
      header={
        <InnerHeader
          title={t('manage.staff.title')}
          right={
            isWide && (
              <>
                {importButton}
                {inviteButton}
              </>
            )
          }
        />
      }
      footer={
        !isWide && (
          <ButtonRow>
            {importButton}
            {inviteButton}
          </ButtonRow>
        )
      }
    >
      <View style={styles.columns}>
        <StaffList selectedId={isWide ? selectedId : undefined} onOpen={open} />
        {isWide && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.pane}
            contentContainerStyle={[styles.paneContent, listStyles.content]}
          >
            {selectedId ? (
              <StaffPane
                key={selectedId}
                id={selectedId}
                onWithdrawn={() => setSelectedId(undefined)}
              />
            ) : (
              <EmptyState
                icon={UserRound}
                title={t('manage.staff.pick')}
                message={t('manage.staff.pickHelp')}
              />
            )}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.xl },
  pane: { flexGrow: 0, width: '42%', maxWidth: 400 },
  paneContent: { flexGrow: 1, gap: space.md },
});
