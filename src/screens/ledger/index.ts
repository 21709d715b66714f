import { ADMINS, DESK, ROLES } from '@anteroom/contract';
import type { Area } from '../../types/routes';

export const ledgerArea: Area = {
  routes: [
    {
      name: 'Dashboard',
      path: 'dashboard',
      title: 'common.tabs.Dashboard',
      roles: ADMINS,
      load: async () =>
        (await import('./dashboard/DashboardScreen')).DashboardScreen,
    },
    {
      name: 'Log',
      path: 'log',
      title: 'ledger.log.title',
      roles: DESK,
      load: async () => (await import('./log/LogScreen')).LogScreen,
    },
    {
      name: 'VisitDetail',
      path: 'visits/:id',
      title: 'ledger.visit.title',
      roles: ROLES,
      load: async () => (await import('./VisitDetailScreen')).VisitDetailScreen,
    },
    {
      name: 'Export',
      path: 'export',
      title: 'ledger.export.title',
      roles: ADMINS,
      load: async () => (await import('./export/ExportScreen')).ExportScreen,
    },
  ],
};
