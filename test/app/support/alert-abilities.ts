import type { Attention } from '../../../src/device/attention';
import type {
  NotificationAction,
  NotificationResponse,
  Notifications,
  SystemNotification,
} from '../../../src/device/notifications';
import { createWatched } from '../../../src/utils/signal';

/** A notification drawer, which outlives a launch of the app as the real one does. */
export function recordedNotifications() {
  const drawer = new Map<string, SystemNotification>();
  const history: SystemNotification[] = [];
  const allowed = createWatched(true);
  let respond: ((response: NotificationResponse) => Promise<void>) | undefined;

  const notifications: Notifications = {
    async show(notification) {
      if (!allowed.get()) return false;
      drawer.set(notification.id, notification);
      history.push(notification);
      return true;
    },
    shownIds: async () => [...drawer.keys()],
    cancel: async id => void drawer.delete(id),
    onResponse(handler) {
      respond = handler;
      return () => (respond = undefined);
    },
  };

  return {
    ...notifications,
    allowed,
    history,
    inDrawer: () => [...drawer.values()],
    /** Presses a button, or with none given the notification itself. */
    async press(id: string, action?: NotificationAction) {
      const shown = drawer.get(id);
      const offered = shown?.actions.map(button => button.id);
      if (!shown || (action && !offered?.includes(action))) {
        throw new Error('The drawer has nothing like that to press');
      }
      const { kind, visitId, title } = shown;
      await respond?.({ action, data: { id, kind, visitId, title } });
    },
  };
}

export function scriptedAttention() {
  const inUse = createWatched(true);
  const attention: Attention = {
    isCarried: true,
    isInUse: inUse.get,
    onReturn: listener => inUse.subscribe(back => back && listener()),
  };
  return { ...attention, inUse };
}
