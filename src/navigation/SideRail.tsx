import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Touchable } from '../components/buttons';
import { Avatar, Logo } from '../components/identity';
import { Icon, Text } from '../components/text';
import { useRailWidth, type MenuEntry } from '../hooks/layout';
import { useUser } from '../hooks/session';
import { useColors } from '../hooks/theme';
import { space } from '../themes';
import { initials } from '../utils/initials';
import { currentPage } from './current-page';
import { useMainAction } from './useMainAction';

interface SideRailProps {
  entries: MenuEntry[];
  current: string | undefined;
}

export function SideRail({ entries, current }: SideRailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const user = useUser();
  const action = useMainAction();
  const width = useRailWidth();
  const role = t(`common.roles.${user.role}`);
  const rowOf = (name: string) => ({
    ...currentPage(name === current),
    style: [
      styles.row,
      name === current && { backgroundColor: colors.selected },
    ],
  });

  return (
    <SafeAreaView
      role="navigation"
      edges={['top', 'bottom', 'left']}
      style={[
        styles.rail,
        { width, backgroundColor: colors.bar, borderColor: colors.barEdge },
      ]}
    >
      <View style={styles.brand}>
        <Logo size={34} />
        <Text variant="button" weight="bold">
          {t('common.appName')}
        </Text>
      </View>
      <Button compact {...action} />
      <ScrollView contentContainerStyle={styles.entries}>
        {entries.map(({ name, title, icon, open }) => {
          const color = name === current ? 'success' : 'text';
          return (
            <Touchable key={name} {...rowOf(name)} onPress={open}>
              <Icon icon={icon} color={color} />
              <Text color={color}>{t(title)}</Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <Touchable
        {...rowOf('Settings')}
        label={t('common.account', {
          name: `${initials(user.full_name)} ${user.full_name} ${role}`,
        })}
        onPress={() =>
          navigation.navigate('Settings', undefined, { pop: true })
        }
      >
        <Avatar name={user.full_name} />
        <View style={styles.person}>
          <Text numberOfLines={2}>{user.full_name}</Text>
          <Text variant="caption" color="muted">
            {role}
          </Text>
        </View>
      </Touchable>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  rail: { gap: space.md, padding: 14, borderRightWidth: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.xs,
    marginBottom: space.sm,
  },
  entries: { gap: 2, padding: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  person: { flex: 1 },
});
