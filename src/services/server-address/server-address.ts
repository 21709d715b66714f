import type { Device } from '../../device';
import { createWatched } from '../../utils/signal';

const STORE_KEY = 'server-url';

export type ServerAddress = ReturnType<typeof createServerAddress>;

/** Which server this app talks to. Empty in a phone build that has no default, until one is chosen. */
export function createServerAddress(device: Device, defaultUrl: string) {
  const url = createWatched(defaultUrl.replace(/\/+$/, ''));
  let loaded = !device.traits.canChangeServer;

  return {
    get: url.get,
    subscribe: url.subscribe,
    /** Rejects while storage is locked: the default server must never get another's tokens. */
    async load() {
      if (!loaded) {
        url.set((await device.preferences.getItem(STORE_KEY)) ?? url.get());
        loaded = true;
      }
      return url.get();
    },
    async change(next: string) {
      await device.preferences.setItem(STORE_KEY, next);
      url.set(next);
    },
  };
}
