import type { NotificationAction } from '../../src/device/notifications';
import type { ResponseMessage } from './response-message';

declare const self: ServiceWorkerGlobalScope;

async function passOn({ action, notification }: NotificationEvent) {
  const { scope } = self.registration;
  const tabs = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  const openTab = tabs.find(each => each.url.startsWith(scope));
  const tab = openTab ?? (await self.clients.openWindow(scope));
  tab?.postMessage({
    type: 'notification-response',
    response: {
      action: (action as NotificationAction | '') || undefined,
      data: notification.data,
    },
  } satisfies ResponseMessage);
  if (!action) await openTab?.focus();
}

/** A tab makes the call, as it has the session. With none open, one is opened. */
export function passClicksToTab(): void {
  self.addEventListener('notificationclick', event =>
    event.waitUntil(passOn(event)),
  );
}
