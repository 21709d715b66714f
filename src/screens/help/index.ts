import { ROLES } from '@anteroom/contract';
import type { Area } from '../../types/routes';

export const helpArea: Area = {
  routes: [
    {
      name: 'Help',
      path: 'help/:topic?',
      title: 'settings.help',
      roles: ROLES,
      load: async () => (await import('./HelpScreen')).HelpScreen,
    },
  ],
};
