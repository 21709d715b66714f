import { DESK } from '@anteroom/contract';
import type { Area } from '../../types/routes';

const loadDetails = async () =>
  (await import('./details/DetailsScreen')).DetailsScreen;

export const deskArea: Area = {
  routes: [
    {
      name: 'Desk',
      path: 'desk',
      title: 'common.tabs.Desk',
      roles: DESK,
      load: async () => (await import('./home/DeskScreen')).DeskScreen,
    },
    {
      name: 'WalkIn',
      path: 'desk/walk-in',
      title: 'desk.walkIn.title',
      roles: DESK,
      load: async () => (await import('./walk-in/WalkInScreen')).WalkInScreen,
    },
    {
      name: 'Waiting',
      path: 'desk/waiting/:id',
      title: 'desk.waiting.title',
      roles: DESK,
      load: async () => (await import('./waiting/WaitingScreen')).WaitingScreen,
    },
    {
      name: 'CheckOut',
      path: 'desk/check-out',
      title: 'desk.checkout.title',
      roles: DESK,
      load: async () => (await import('./home/CheckOutScreen')).CheckOutScreen,
    },
    {
      name: 'MissingDetails',
      path: 'desk/missing-details/:id',
      title: 'desk.details.MissingDetails',
      roles: DESK,
      load: loadDetails,
    },
    {
      name: 'CorrectVisit',
      path: 'desk/correct/:id',
      title: 'desk.details.CorrectVisit',
      roles: DESK,
      load: loadDetails,
    },
  ],
  overlays: [async () => (await import('./watch/DeskWatch')).DeskWatch],
};
