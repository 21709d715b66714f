import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type IOSNotificationCategory,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import type { BackgroundService } from '../background-service';
import type {
  NotificationAction,
  NotificationData,
  Notifications,
  SystemNotification,
} from '../notifications';

const SERVICE_ID = 'background-service';
const ANDROID_LOOK = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};

// notifee reads a title and a body as HTML on Android.
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

const createChannel = ({ urgent, name }: SystemNotification['channel']) =>
  notifee.createChannel(
    urgent
      ? {
          id: 'alerts',
          name,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        }
      : { id: 'notices', name, importance: AndroidImportance.LOW },
  );

// notifee reads a button back with `input: false`, and would set that as a reply box.
const withPlainButtons = (category: IOSNotificationCategory) => ({
  id: category.id,
  actions: (category.actions ?? []).map(({ id, title, destructive }) => ({
    id,
    title,
    destructive,
  })),
});

/** iOS takes a notification's buttons from its category, and all categories are set at once. */
async function createCategory(actions: SystemNotification['actions']) {
  const id = ['alert', ...actions.map(action => action.id)].join('.');
  const known = await notifee.getNotificationCategories();
  await notifee.setNotificationCategories([
    ...known.filter(category => category.id !== id).map(withPlainButtons),
    {
      id,
      actions: actions.map(action => ({
        id: action.id,
        title: action.label,
        destructive: action.id === 'reject',
      })),
    },
  ]);
  return id;
}

async function mayShow(channelId: string) {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(channelId))
  );
}

export const notifications: Notifications = {
  async show({ body, channel, actions, ...data }) {
    const channelId = await createChannel(channel);
    if (!(await mayShow(channelId))) return false;
    await notifee.displayNotification({
      id: data.id,
      title: asPlainText(data.title),
      body: asPlainText(body),
      data,
      android: {
        ...ANDROID_LOOK,
        channelId,
        // Otherwise a button would remove it before its call has succeeded.
        autoCancel: false,
        showTimestamp: true,
        actions: actions.map(({ id, label }) => ({
          title: label,
          pressAction: { id },
        })),
        // Android 7 has no channels to carry these.
        ...(channel.urgent && {
          importance: AndroidImportance.HIGH,
          sound: 'default',
        }),
      },
      ios: {
        categoryId: await createCategory(actions),
        ...(channel.urgent
          ? { sound: 'default' }
          : { interruptionLevel: 'passive' }),
      },
    });
    return true;
  },

  async shownIds() {
    const shown = await notifee.getDisplayedNotifications();
    return shown.flatMap(({ notification }) => {
      const id = notification.data?.id;
      return typeof id === 'string' ? id : [];
    });
  },

  cancel: id => notifee.cancelDisplayedNotification(id),

  onResponse(handler) {
    async function respond({ type, detail }: Event) {
      const data = detail.notification?.data as NotificationData | undefined;
      if (!data?.visitId) return;
      if (type === EventType.PRESS) await handler({ data });
      if (type === EventType.ACTION_PRESS) {
        const action = detail.pressAction?.id as NotificationAction;
        await handler({ action, data });
      }
    }
    notifee.onBackgroundEvent(respond);
    return notifee.onForegroundEvent(respond);
  },
};

/** Undefined on iOS, which suspends a closed app whatever it asks for. */
export function createBackgroundService(): BackgroundService | undefined {
  if (Platform.OS !== 'android') return undefined;
  let endTask: (() => void) | undefined;
  // React Native keeps timers running for as long as this task does, and the socket needs them.
  notifee.registerForegroundService(
    () => new Promise(resolve => (endTask = resolve)),
  );

  return {
    async start({ title, body }) {
      const channelId = await notifee.createChannel({
        id: SERVICE_ID,
        name: title,
        importance: AndroidImportance.LOW,
        badge: false,
      });
      await notifee.displayNotification({
        id: SERVICE_ID,
        title,
        body,
        android: {
          ...ANDROID_LOOK,
          channelId,
          ongoing: true,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
        },
      });
    },
    async stop() {
      await notifee.stopForegroundService();
      endTask?.();
    },
    isBatteryLimited: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
