import { ADMINS } from '@anteroom/contract';
import Shield from 'lucide-react-native/icons/shield';
import type { Area } from '../../types/routes';

export const securityArea: Area = {
  routes: [
    {
      name: 'Security',
      path: 'security',
      title: 'security.title',
      roles: ADMINS,
      menu: { icon: Shield, order: 70 },
      load: async () => (await import('./SecurityScreen')).SecurityScreen,
    },
    {
      name: 'Watchlist',
      path: 'security/watchlist',
      title: 'security.watchlist.title',
      roles: ADMINS,
      load: async () =>
        (await import('./watchlist/WatchlistScreen')).WatchlistScreen,
    },
    {
      name: 'NewWatchlistEntry',
      path: 'security/watchlist/new',
      title: 'security.watchlist.add',
      roles: ADMINS,
      load: async () =>
        (await import('./watchlist/NewEntryScreen')).NewEntryScreen,
    },
    {
      name: 'EditWatchlistEntry',
      path: 'security/watchlist/:id',
      title: 'security.entry.title',
      roles: ADMINS,
      load: async () =>
        (await import('./watchlist/EditEntryScreen')).EditEntryScreen,
    },
    {
      name: 'AuditTrail',
      path: 'security/audit',
      title: 'security.audit.title',
      roles: ADMINS,
      load: async () =>
        (await import('./audit/AuditTrailScreen')).AuditTrailScreen,
    },
    {
      name: 'Retention',
      path: 'security/retention',
      title: 'security.retention.title',
      roles: ADMINS,
      load: async () =>
        (await import('./retention/RetentionScreen')).RetentionScreen,
    },
    {
      name: 'PersonalData',
      path: 'security/personal-data',
      title: 'security.person.title',
      roles: ADMINS,
      load: async () =>
        (await import('./personal-data/PersonalDataScreen')).PersonalDataScreen,
    },
  ],
};
