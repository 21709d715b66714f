import { ROLES } from '@anteroom/contract';
import type { Area } from '../../types/routes';

export const groupsArea: Area = {
  routes: [
    {
      name: 'Group',
      path: 'groups/:id',
      title: 'groups.title',
      roles: ROLES,
      load: async () => (await import('./GroupScreen')).GroupScreen,
    },
  ],
};
