import { getCacheKeyForURL } from 'workbox-precaching';
import type { ReleaseQuestion } from './release-question';

declare const self: ServiceWorkerGlobalScope;

async function answer({ script }: ReleaseQuestion, tab?: MessagePort) {
  const isSameRelease = getCacheKeyForURL(script) !== undefined;
  tab?.postMessage(isSameRelease);
  // Taking over drops the last release's files, which another tab may still load.
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (isSameRelease && tabs.length === 1) {
    await self.skipWaiting();
  }
}

export function takeOverWhenSafe(): void {
  self.addEventListener('message', event => {
    const message: ReleaseQuestion | undefined = event.data;
    if (message?.type === 'same-release') {
      event.waitUntil(answer(message, event.ports[0]));
    }
  });
  self.addEventListener('activate', event =>
    event.waitUntil(self.clients.claim()),
  );
}
