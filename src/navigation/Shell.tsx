import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MenuContext, useIsWide } from '../hooks/layout';
import { overlays } from './areas';
import { TABS } from './bars';
import { Overlay } from './Overlay';
import { SideRail } from './SideRail';
import { isInRail, isTab } from './site-map';
import { useSiteMap } from './useSiteMap';

interface ShellProps {
  state: NavigationState;
  children: ReactNode;
}

/** What surrounds the screens of someone who is in an organisation. */
export function Shell({ state, children }: ShellProps) {
  const navigation = useNavigation();
  const map = useSiteMap();
  const isWide = useIsWide();

  const [entries, overflow] = useMemo(() => {
    const all = map.menu.map(entry => ({
      ...entry,
      open: () =>
        navigation.dispatch(
          CommonActions.navigate(entry.name, undefined, { pop: true }),
        ),
    }));
    return [all, all.filter(({ name }) => !isTab(map, name))];
  }, [map, navigation]);

  // An inner screen keeps the entry that it was opened from lit.
  const current = state.routes
    .map(route =>
      route.name === TABS
        ? (getFocusedRouteNameFromRoute(route) ?? map.tabs[0]?.name)
        : route.name,
    )
    .filter(name => isInRail(map, name))
    .pop();

  return (
    <View style={styles.shell}>
      {isWide && <SideRail entries={entries} current={current} />}
      <View style={styles.screens}>
        <MenuContext value={overflow}>{children}</MenuContext>
        {overlays.map((load, index) => (
          <Overlay key={index} load={load} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, overflow: 'hidden' },
});
