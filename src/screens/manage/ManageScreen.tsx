import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { LinkGroup } from '../../components/cards';
import { MainHeader } from '../../components/headers';
import { Screen, Section } from '../../components/layout';
import { useMenu } from '../../hooks/layout';
import type { ScreenProps } from '../../types/routes';

const SET_UP = ['Staff', 'Locations', 'FormBuilder', 'Security'] as const;

export function ManageScreen({ navigation }: ScreenProps<'Manage'>) {
  const { t } = useTranslation();
  const links = useMenu().map(({ name, title, icon, open }) => {
    const setUp = SET_UP.find(each => each === name);
    return {
      icon,
      label: t(title),
      detail: setUp && t(`manage.menu.${setUp}`),
      onPress: open,
    };
  });
  const settings = {
    icon: Settings,
    label: t('common.tabs.Settings'),
    onPress: () => navigation.navigate('Settings'),
  };

  return (
    <Screen header={<MainHeader title={t('common.tabs.Manage')} />}>
      <Section title={t('manage.menu.organisation')}>
        <LinkGroup links={links.filter(link => link.detail)} />
      </Section>
      <Section title={t('manage.menu.more')}>
        <LinkGroup links={[...links.filter(link => !link.detail), settings]} />
      </Section>
    </Screen>
  );
}
