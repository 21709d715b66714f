import {
  PrecacheFallbackPlugin,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope & {
  /** Filled in by the build. */
  RELEASE_FILES?: PrecacheEntry[];
  __WB_DISABLE_DEV_LOGS: boolean;
};

// A proxy answers 502 for a server that is down, which is offline too.
const refuseServerErrors = {
  async fetchDidSucceed({ response }: { response: Response }) {
    if (response.status >= 500) {
      throw new Error(`The server answered ${response.status}`);
    }
    return response;
  },
};

/** Keeps the app's own files, and never a reply of the API. */
export function openWithoutNetwork(): void {
  self.__WB_DISABLE_DEV_LOGS = true;
  // The page comes from the network when it can, so a reload gets a new release.
  registerRoute(
    new NavigationRoute(
      new NetworkOnly({
        networkTimeoutSeconds: 3,
        plugins: [
          refuseServerErrors,
          new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
        ],
      }),
    ),
  );
  precacheAndRoute(self.RELEASE_FILES ?? []);
}
