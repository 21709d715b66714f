import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import type { RouteEntry } from '../types/routes';
import { TABS } from './bars';
import type { SiteMap } from './site-map';

const pathsOf = (routes: RouteEntry[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/**
 * The container's props that give every screen an address. An address that
 * needs a sign-in is remembered until there is one.
 */
export function useLinks(map: SiteMap) {
  const shown = useRef(map);
  const wanted = useRef<string>(undefined);

  return useMemo(() => {
    const tabs = { path: '', screens: pathsOf(map.tabs.map(tab => tab.route)) };
    const isMember = map.first === TABS;
    const config = {
      path: 'app',
      initialRouteName: map.first,
      screens: { ...(isMember && { [TABS]: tabs }), ...pathsOf(map.stack) },
    };
    const parse = (path: string) =>
      getStateFromPath<ParamListBase>(path, config);

    /** `staff/invite` opens above `staff`, so that Back and the rail are right after a reload. */
    function stateOf(path: string) {
      const state = parse(path);
      const [, section] = /^(\/?app\/[^/?]+)\/[^?]/.exec(path) ?? [];
      const below = section ? parse(section)?.routes : undefined;
      const top = state?.routes[state.routes.length - 1];
      return below && top && !below.some(({ name }) => name === top.name)
        ? { index: below.length, routes: [...below, top] }
        : state;
    }
    const start = { routes: [{ name: map.first }] };

    const linking: LinkingOptions<ParamListBase> = {
      prefixes: ['anteroom://'],
      config,
      getStateFromPath(path) {
        const state = stateOf(path);
        // Just after a sign-out the address is still the last person's.
        if (!state && !isMember && shown.current === map) {
          wanted.current = path;
        }
        return state ?? start;
      },
    };

    const resumed = (wanted.current && stateOf(wanted.current)) || start;
    return {
      linking,
      initialState: shown.current === map ? undefined : resumed,
      onReady() {
        shown.current = map;
        if (isMember) {
          wanted.current = undefined;
        }
      },
    };
  }, [map]);
}
