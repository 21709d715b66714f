import { ROLES } from '@anteroom/contract';
import type { Area } from '../../types/routes';

export const rollCallArea: Area = {
  routes: [
    {
      name: 'RollCalls',
      path: 'roll-calls',
      title: 'rollCall.title',
      roles: ROLES,
      load: async () => (await import('./RollCallsScreen')).RollCallsScreen,
    },
    {
      name: 'RollCall',
      path: 'roll-calls/:id',
      title: 'rollCall.title',
      roles: ROLES,
      load: async () => (await import('./RollCallScreen')).RollCallScreen,
    },
    {
      name: 'RollCallGuests',
      path: 'roll-call-guests',
      title: 'rollCall.guests.title',
      roles: ROLES,
      load: async () => (await import('./GuestsScreen')).GuestsScreen,
    },
  ],
  overlays: [async () => (await import('./RollCallWatch')).RollCallWatch],
};
