import { useEffect, useState } from 'react';
import { bestLanguage, setLanguage } from '../../i18n';
import { openStore, type ReduxStore } from '../../redux';
import { keepFresh, type Services } from '../../services';

/** Reads what the device has saved, so the app opens as fast with no network. */
async function restoreApp(services: Services) {
  // The session goes first: if it has ended, it empties the cache before anything is read from it.
  await Promise.allSettled([
    services.session.restore(),
    services.server.load(),
  ]);
  const store = await openStore(services);
  await Promise.allSettled([
    // Tokens without a saved profile, as after a reinstall, must not flash Sign in.
    services.session.userId.get() &&
      !store.getState().account.user &&
      services.refreshProfile(),
    services.queries.restore(),
    setLanguage(
      store.getState().preferences.language ??
        bestLanguage(services.device.locale.languages()),
    ),
  ]);
  return store;
}

// Android mounts the app anew each time it is opened over a running background service.
const startups = new WeakMap<Services, Promise<ReduxStore>>();

/** Gives the store once the app is ready to be drawn. The splash covers the wait. */
export function useStartup(services: Services): ReduxStore | undefined {
  const [store, setStore] = useState<ReduxStore>();

  useEffect(() => {
    const startup = startups.get(services) ?? restoreApp(services);
    startups.set(services, startup);
    void startup.then(setStore);
  }, [services]);

  useEffect(() => {
    if (!store) return;
    void services.device.splash.hide();
    return keepFresh(services);
  }, [services, store]);

  return store;
}
