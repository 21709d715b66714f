import { DESK, ROLES } from '@anteroom/contract';
import type { Area } from '../../types/routes';

export const invitesArea: Area = {
  routes: [
    {
      name: 'PreRegister',
      path: 'pre-register',
      title: 'common.mainActions.PreRegister',
      roles: ROLES,
      load: async () =>
        (await import('./pre-register/PreRegisterScreen')).PreRegisterScreen,
    },
    {
      name: 'InviteDetail',
      path: 'invites/:id',
      title: 'invites.detail.title',
      roles: ROLES,
      load: async () =>
        (await import('./detail/InviteDetailScreen')).InviteDetailScreen,
    },
    {
      name: 'ScanQr',
      path: 'scan',
      title: 'common.mainActions.ScanQr',
      roles: DESK,
      load: async () => (await import('./scan/ScanQrScreen')).ScanQrScreen,
    },
  ],
};
