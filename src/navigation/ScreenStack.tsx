import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps } from 'react';
import { PlacementContext, useIsWide } from '../hooks/layout';
import { TABS } from './bars';
import { CurvedTabs } from './CurvedTabs';
import { LazyScreen } from './LazyScreen';
import { renderScene, scenePresentation } from './Scene';
import { Shell } from './Shell';
import { isInRail } from './site-map';
import { reachingTabs } from './tab-routing';
import { useSiteMap } from './useSiteMap';

const Stack = createNativeStackNavigator();

const inner = { barHeight: 0, isTopLevel: false };
const inRail = { barHeight: 0, isTopLevel: true };

const renderShell = (props: ComponentProps<typeof Shell>) => (
  <Shell {...props} />
);

export function ScreenStack() {
  const map = useSiteMap();
  const isWide = useIsWide();
  const hasTabs = map.first === TABS;
  return (
    <Stack.Navigator
      initialRouteName={map.first}
      screenOptions={{
        headerShown: false,
        presentation: scenePresentation,
        // From iOS 26 a swipe to the right anywhere goes back, and the confirming slider is one.
        fullScreenGestureEnabled: false,
      }}
      layout={hasTabs ? renderShell : undefined}
      screenLayout={renderScene}
      UNSTABLE_router={reachingTabs(map)}
    >
      {hasTabs && <Stack.Screen name={TABS} component={CurvedTabs} />}
      {map.stack.map(({ name }) => (
        <Stack.Screen key={name} name={name}>
          {props => (
            <PlacementContext
              value={isWide && isInRail(map, name) ? inRail : inner}
            >
              <LazyScreen {...props} />
            </PlacementContext>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
