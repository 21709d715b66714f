import { messageSW } from 'workbox-window';
import type { Updates } from '../../src/device';
import { createWatched } from '../../src/utils/signal';
import type { ReleaseQuestion } from '../worker/release-question';

const CHECK_EVERY_MS = 10 * 60_000;

async function isAnotherRelease(worker: ServiceWorker): Promise<boolean> {
  const question: ReleaseQuestion = {
    type: 'same-release',
    script: document.scripts[0]?.src ?? '',
  };
  return !(await messageSW(worker, question));
}

async function watchReleases(announce: () => void) {
  const registration = await navigator.serviceWorker.register(
    `${import.meta.env.BASE_URL}service-worker.js`,
    { type: 'module' },
  );

  async function lookAtWaitingWorker() {
    const { active, waiting } = registration;
    if (active && waiting && (await isAnotherRelease(waiting))) {
      announce();
    }
  }
  const followInstall = () =>
    registration.installing?.addEventListener(
      'statechange',
      lookAtWaitingWorker,
    );
  registration.addEventListener('updatefound', followInstall);
  followInstall();

  // A check fails while offline, and the next one makes up for it.
  const check = () => registration.update().catch(() => undefined);
  setInterval(check, CHECK_EVERY_MS);
  window.addEventListener('focus', check);

  await lookAtWaitingWorker();
}

/** Registers the service worker. No tab reloads unless its own user asks. */
export function createUpdates(): Updates {
  const ready = createWatched(false);
  watchReleases(() => ready.set(true)).catch(error =>
    console.warn('The service worker did not start', error),
  );

  return {
    onReady(listener) {
      if (ready.get()) {
        listener();
      }
      return ready.subscribe(() => listener());
    },
    apply: () => location.reload(),
  };
}
