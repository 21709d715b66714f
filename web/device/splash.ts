import type { Splash } from '../../src/device';

export const splash: Splash = {
  hide: async () => document.getElementById('splash')?.remove(),
};
