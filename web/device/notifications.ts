import type { Notifications } from '../../src/device/notifications';
import type { ResponseMessage } from '../worker/response-message';

// Only a service worker's notifications can have buttons.
const registration = () =>
  navigator.serviceWorker.getRegistration(import.meta.env.BASE_URL);

const shown = async (tag?: string) =>
  (await (await registration())?.getNotifications({ tag })) ?? [];

export const notifications: Notifications = {
  async show({ body, channel, actions, ...data }) {
    if (Notification.permission !== 'granted') return false;
    const worker = await registration();
    if (!worker?.active) return false;
    const options = {
      body,
      data,
      tag: data.id,
      icon: `${import.meta.env.BASE_URL}icon-192.png`,
      silent: !channel.urgent,
      renotify: channel.urgent,
      requireInteraction: actions.length > 0,
      actions: actions.map(({ id, label }) => ({ action: id, title: label })),
    };
    await worker.showNotification(data.title, options);
    return true;
  },

  shownIds: async () => (await shown()).map(({ tag }) => tag),

  async cancel(id) {
    for (const notification of await shown(id)) notification.close();
  },

  onResponse(handler) {
    const listener = ({ data }: MessageEvent<ResponseMessage | undefined>) =>
      data?.type === 'notification-response' && handler(data.response);
    navigator.serviceWorker.addEventListener('message', listener);
    return () =>
      navigator.serviceWorker.removeEventListener('message', listener);
  },
};
