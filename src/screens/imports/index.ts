import { ADMINS } from '@anteroom/contract';
import type { Area } from '../../types/routes';

export const importsArea: Area = {
  routes: [
    {
      name: 'ImportStaff',
      path: 'staff/import',
      title: 'imports.title',
      roles: ADMINS,
      load: async () => (await import('./ImportStaffScreen')).ImportStaffScreen,
    },
  ],
};
