import type {
  NavigationHelpers,
  NavigationState,
  ParamListBase,
} from '@react-navigation/native';
import {
  useMemo,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { CurvedBottomBar } from 'react-native-curved-bottom-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlacementContext, useIsWide } from '../hooks/layout';
import { useColors } from '../hooks/theme';
import { sizes } from '../themes';
import { LazyScreen } from './LazyScreen';
import { RaisedAction } from './RaisedAction';
import { renderScene } from './Scene';
import { TabRow } from './TabRow';
import { useSiteMap } from './useSiteMap';

// The library multiplies its sizes by the screen's, so large screens ask for less.
const screen = Dimensions.get('screen');
const shape =
  Math.hypot(screen.width, screen.height) > 1100
    ? ({ height: 52, circleWidth: 50 } as const)
    : ({ height: 68, circleWidth: 60 } as const);

// It passes its props on to React Navigation, but its types predate version 7.
const Navigator = CurvedBottomBar.Navigator as ComponentType<
  Partial<ComponentProps<typeof CurvedBottomBar.Navigator>> & {
    layout: (props: TabsLayout) => ReactNode;
    screenLayout: typeof renderScene;
  }
>;

interface TabsLayout {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/**
 * The library takes its width once and misses later resizes. So it draws the
 * bar as wide as a bar ever gets, clipped, and the tabs are laid over it.
 */
export function CurvedTabs() {
  const { tabs } = useSiteMap();
  const colors = useColors();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const [measured, setMeasured] = useState(0);
  const height = measured || shape.height;
  const barHeight = isWide ? 0 : height + bottom;
  const placement = useMemo(
    () => ({ barHeight, isTopLevel: true }),
    [barHeight],
  );

  const renderLayout = ({ state, navigation, children }: TabsLayout) => (
    <>
      {children}
      {!isWide && (
        <TabRow
          height={height}
          selected={state.routes[state.index]?.name}
          onSelect={name =>
            navigation.navigate(name, undefined, { merge: true })
          }
        />
      )}
    </>
  );

  return (
    <PlacementContext value={placement}>
      <Navigator
        initialRouteName={tabs[0]?.name}
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        layout={renderLayout}
        screenLayout={renderScene}
        {...shape}
        width={sizes.wideFrom + 2}
        bgColor={colors.bar}
        borderColor={colors.barEdge}
        borderWidth={1}
        style={isWide ? styles.hidden : [styles.bar, { bottom }]}
        renderCircle={() => <RaisedAction onBarHeight={setMeasured} />}
      >
        {tabs.map(({ name }) => (
          <CurvedBottomBar.Screen
            key={name}
            name={name}
            position="CENTER"
            component={LazyScreen}
          />
        ))}
      </Navigator>
    </PlacementContext>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the raised action.
  bar: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: sizes.target,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
});
