import { ROLES } from '@anteroom/contract';
import type { Area } from '../../types/routes';

export const hostArea: Area = {
  routes: [
    {
      name: 'MyVisits',
      path: 'my-visits',
      title: 'common.tabs.MyVisits',
      roles: ROLES,
      load: async () => (await import('./MyVisitsScreen')).MyVisitsScreen,
    },
  ],
  overlays: [async () => (await import('./AlertBanners')).AlertBanners],
};
