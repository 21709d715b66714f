import {
  CommonActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import { TABS } from './bars';
import { isTab, type SiteMap } from './site-map';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<ParamListBase>,
  Action
>;

/**
 * Lets any screen open a tab by its plain name. Which screens are tabs depends
 * on the role, and screens should not have to know.
 */
export const reachingTabs =
  (map: SiteMap) =>
  <Action extends NavigationAction>(
    stack: StackRouter<Action>,
  ): Partial<StackRouter<Action>> => ({
    getStateForAction(state, action, options) {
      const { name, params }: { name?: string; params?: object } =
        action.payload ?? {};
      const resolved =
        name && isTab(map, name)
          ? (CommonActions.navigate(
              TABS,
              { screen: name, params },
              { pop: true },
            ) as Action)
          : action;
      return stack.getStateForAction(state, resolved, options);
    },
  });
