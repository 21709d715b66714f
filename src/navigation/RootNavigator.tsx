import { NavigationContainer, ThemeProvider } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ToastProvider } from '../components/feedback';
import { PageTextScaleContext } from '../hooks/layout';
import { useDevice } from '../hooks/services';
import { useOptionalUser, usePreferences } from '../hooks/session';
import { themes } from '../themes';
import { dotted } from '../utils/dotted';
import { routes } from './areas';
import { ScreenStack } from './ScreenStack';
import { useLinks } from './useLinks';
import { useSiteMap } from './useSiteMap';

export function RootNavigator() {
  const { t } = useTranslation();
  const { page } = useDevice();
  const { theme: colorScheme, language } = usePreferences();
  const theme = themes[colorScheme];
  const user = useOptionalUser();
  const map = useSiteMap();
  const links = useLinks(map);
  useEffect(
    () => page?.describe({ language, colorScheme }),
    [colorScheme, language, page],
  );

  const titleOf = (name?: string) => {
    const title = routes.find(route => route.name === name)?.title;
    return dotted(title && t(title), t('common.appName'));
  };

  return (
    <ThemeProvider value={theme}>
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <PageTextScaleContext value={page?.textScale() ?? 1}>
          <ToastProvider reader={user?.id}>
            {/* The key leaves nothing of one person's screens for the next. */}
            <NavigationContainer
              key={map.key}
              theme={theme}
              documentTitle={{ formatter: (_, route) => titleOf(route?.name) }}
              {...links}
            >
              <ScreenStack />
            </NavigationContainer>
          </ToastProvider>
        </PageTextScaleContext>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
