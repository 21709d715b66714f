import {
  CommonActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import { TABS } from './bars';
import { isInRail, isTab, type SiteMap } from './site-map';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<ParamListBase>,
  Action
>;

interface Destination {
  name?: string;
  params?: object;
  pop?: boolean;
}

/**
 * Lets any screen open a tab by its plain name. Which screens are tabs depends
 * on the role, and screens should not have to know. The side rail's other
 * entries likewise close the screens that are open, so unsaved work is asked about.
 */
export const reachingTabs =
  (map: SiteMap) =>
  <Action extends NavigationAction>(
    stack: StackRouter<Action>,
  ): Partial<StackRouter<Action>> => ({
    getStateForAction(state, action, options) {
      const { name, params, pop }: Destination = action.payload ?? {};
      const resolved =
        name && isTab(map, name)
          ? (CommonActions.navigate(
              TABS,
              { screen: name, params },
              { pop: true },
            ) as Action)
          : action;
      const startsAfresh =
        pop &&
        resolved === action &&
        isInRail(map, name) &&
        !state.routes.some(route => route.name === name);
      return stack.getStateForAction(
        startsAfresh
          ? { ...state, index: 0, routes: state.routes.slice(0, 1) }
          : state,
        resolved,
        options,
      );
    },
  });
