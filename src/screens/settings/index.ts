import { ROLES } from '@anteroom/contract';
import type { Area } from '../../types/routes';

export const settingsArea: Area = {
  routes: [
    {
      name: 'Settings',
      path: 'settings',
      title: 'settings.title',
      roles: ROLES,
      load: async () => (await import('./SettingsScreen')).SettingsScreen,
    },
    {
      name: 'Profile',
      path: 'settings/profile',
      title: 'settings.profile.title',
      roles: ROLES,
      load: async () => (await import('./ProfileScreen')).ProfileScreen,
    },
    {
      name: 'Password',
      path: 'settings/password',
      title: 'settings.password.title',
      roles: ROLES,
      load: async () => (await import('./PasswordScreen')).PasswordScreen,
    },
    {
      name: 'Notifications',
      path: 'settings/notifications',
      title: 'settings.notifications.title',
      roles: ROLES,
      load: async () =>
        (await import('./NotificationsScreen')).NotificationsScreen,
    },
  ],
};
