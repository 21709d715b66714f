import { ROLES } from '@anteroom/contract';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { Area } from '../../types/routes';

export const helpArea: Area = {
  routes: [
    {
      name: 'Help',
      path: 'help/:topic?',
      title: 'settings.help',
      roles: ROLES,
      menu: { icon: LifeBuoy, order: 90 },
      load: async () => (await import('./HelpScreen')).HelpScreen,
    },
  ],
};
