import type { Role } from '@anteroom/contract';
import type { Audience } from '../types/routes';
import { routes } from './areas';
import { bars, tabMenus, TABS } from './bars';

const entrances = { signedOut: 'SignIn', noOrganisation: 'CreateOrganisation' };

const isRole = (audience: Audience): audience is Role => audience in bars;

/** The screens that an audience may open, sorted by where they stand. */
export function siteMap(audience: Audience) {
  const open = routes.filter(route => route.roles.includes(audience));
  const tabs = (isRole(audience) ? bars[audience].tabs : []).flatMap(name =>
    open.filter(route => route.name === name).map(route => ({ name, route })),
  );
  const menu = open
    .flatMap(({ name, title, menu: own }) => {
      const entry = tabMenus[name] ?? own;
      if (!entry) {
        return [];
      }
      const order = name === tabs[0]?.name ? 0 : entry.order;
      return [{ name, title, icon: entry.icon, order }];
    })
    .sort((a, b) => a.order - b.order);

  return {
    first: isRole(audience) ? TABS : entrances[audience],
    tabs,
    stack: open.filter(route => !tabs.some(tab => tab.route === route)),
    menu,
  };
}

export type SiteMap = ReturnType<typeof siteMap>;

export const isTab = (map: SiteMap, name: string) =>
  map.tabs.some(tab => tab.name === name);

export const isInRail = (map: SiteMap, name?: string) =>
  name === 'Settings' || map.menu.some(entry => entry.name === name);
