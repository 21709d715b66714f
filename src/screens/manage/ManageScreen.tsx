import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconRow } from '../../components/cards';
import { MainHeader } from '../../components/headers';
import { Screen, Section } from '../../components/layout';
import { Icon } from '../../components/text';
import { useMenu } from '../../hooks/layout';
import { space } from '../../themes';
import type { ScreenProps } from '../../types/routes';

const SET_UP = ['Staff', 'Locations', 'FormBuilder'] as const;

export function ManageScreen({ navigation }: ScreenProps<'Manage'>) {
  const { t } = useTranslation();
  const chevron = <Icon icon={ChevronRight} color="muted" />;
  const rows = useMenu().map(({ name, title, icon, open }) => {
    const setUp = SET_UP.find(each => each === name);
    const row = (
      <IconRow
        key={name}
        icon={icon}
        label={t(title)}
        detail={setUp && t(`manage.menu.${setUp}`)}
        right={chevron}
        onPress={open}
      />
    );
    return { setUp, row };
  });

  return (
    <Screen header={<MainHeader title={t('common.tabs.Manage')} />}>
      <Section title={t('manage.menu.organisation')}>
        <Card style={styles.group}>
          {rows.map(({ setUp, row }) => setUp && row)}
        </Card>
      </Section>
      <Section title={t('manage.menu.more')}>
        <Card style={styles.group}>
          {rows.map(({ setUp, row }) => !setUp && row)}
          <IconRow
            icon={Settings}
            label={t('common.tabs.Settings')}
            right={chevron}
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.md },
});
