import Bell from 'lucide-react-native/icons/bell';
import CircleUser from 'lucide-react-native/icons/circle-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AwayRow } from '../../components/alerts';
import { IconRow } from '../../components/cards';
import { InnerHeader } from '../../components/headers';
import { Portrait } from '../../components/identity';
import { SwitchRow } from '../../components/inputs';
import { Screen } from '../../components/layout';
import { Text } from '../../components/text';
import { usePermission } from '../../hooks/permissions';
import { useDevice } from '../../hooks/services';
import { useLocations, usePreferences, useUser } from '../../hooks/session';
import type { ScreenProps } from '../../types/routes';
import { dotted } from '../../utils/dotted';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const user = useUser();
  const { traits } = useDevice();
  const { theme, setTheme } = usePreferences();
  const { status } = usePermission('notifications');
  const workplaces = useLocations().open.filter(({ id }) =>
    user.location_ids.includes(id),
  );

  return (
    <Screen header={<InnerHeader title={t('settings.title')} />}>
      <Portrait
        name={user.full_name}
        size={104}
        detail={dotted(
          t(`common.roles.${user.role}`),
          workplaces.map(({ name }) => name).join(', '),
        )}
      />
      <View>
        <IconRow
          icon={CircleUser}
          label={t('settings.profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
        <IconRow
          icon={Bell}
          label={t('settings.notifications.title')}
          value={status && t(`settings.notifications.${status}`)}
          valueColor={status === 'granted' ? 'success' : 'warning'}
          onPress={() => navigation.navigate('Notifications')}
        />
        <AwayRow />
        <SwitchRow
          icon={Moon}
          label={t('settings.darkMode')}
          value={theme === 'dark'}
          onChange={dark => setTheme(dark ? 'dark' : 'light')}
        />
        <LanguageRow />
        <IconRow
          icon={KeyRound}
          label={t('settings.password.title')}
          onPress={() => navigation.navigate('Password')}
        />
        <IconRow
          icon={LifeBuoy}
          label={t('settings.help')}
          onPress={() => navigation.navigate('Help')}
        />
        <SignOutRow />
      </View>
      <Text variant="caption" color="muted" centered>
        {t('settings.version', { version: traits.appVersion })}
      </Text>
    </Screen>
  );
}
