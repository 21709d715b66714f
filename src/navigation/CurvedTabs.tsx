import {
  useMemo,
  useState,
  type ComponentProps,
  type ComponentType,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CurvedBottomBar } from 'react-native-curved-bottom-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlacementContext, useIsWide } from '../hooks/layout';
import { useColors } from '../hooks/theme';
import type { TabName } from './bars';
import { RaisedAction } from './RaisedAction';
import { TabButton } from './TabButton';
import { TabScene } from './TabScene';
import { useSiteMap } from './useSiteMap';

const HEIGHT = 70;

// Its types predate React Navigation 7, and ask for props that are optional.
const Navigator = CurvedBottomBar.Navigator as ComponentType<
  Partial<ComponentProps<typeof CurvedBottomBar.Navigator>>
>;

interface TabSlot {
  routeName: TabName;
  selectedTab: string;
  navigate: (name: string) => void;
}

const renderTab = ({ routeName, selectedTab, navigate }: TabSlot) => (
  <TabButton
    name={routeName}
    selected={routeName === selectedTab}
    onPress={() => navigate(routeName)}
  />
);

export function CurvedTabs() {
  const { tabs } = useSiteMap();
  const colors = useColors();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(HEIGHT);
  const barHeight = isWide ? 0 : (height || HEIGHT) + bottom;
  const placement = useMemo(
    () => ({ barHeight, isTopLevel: true }),
    [barHeight],
  );

  return (
    <PlacementContext value={placement}>
      <Navigator
        initialRouteName={tabs[0]?.name}
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        // Its side edges fall just outside the window.
        width={width + 2}
        height={HEIGHT}
        circleWidth={60}
        bgColor={colors.bar}
        borderColor={colors.barEdge}
        borderWidth={1}
        style={isWide ? styles.hidden : { bottom }}
        tabBar={renderTab}
        renderCircle={() => <RaisedAction onBarHeight={setHeight} />}
      >
        {tabs.map(({ name }, index) => (
          <CurvedBottomBar.Screen
            key={name}
            name={name}
            position={index < tabs.length / 2 ? 'LEFT' : 'RIGHT'}
            component={TabScene}
          />
        ))}
      </Navigator>
      {!isWide && (
        <View
          style={[
            styles.underBar,
            { height: bottom + 1, backgroundColor: colors.bar },
          ]}
        />
      )}
    </PlacementContext>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  underBar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
