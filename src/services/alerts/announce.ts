import type { Alert } from '@anteroom/contract';
import { ignore } from '../../utils/ignore';
import { notificationOf } from './alert-words';
import { isOutcomeId } from './answer';
import type { AlertParts } from './parts';
import { roundInput, roundKey } from './rounds';

// On the device, so that an alert rings once however often the app is restarted.
const ANNOUNCED = 'alerts.announced';

/** Takes down each notification that no alert stands behind. An outcome stays until the app is opened. */
export async function clearAnswered(
  { device, session }: AlertParts,
  alerts: Alert[],
) {
  const keepsOutcomes = session.userId.get() && !device.attention.isInUse();
  for (const id of await device.notifications.shownIds()) {
    const isKept = isOutcomeId(id)
      ? keepsOutcomes
      : alerts.some(alert => alert.subject_id === id);
    if (!isKept) await device.notifications.cancel(id);
  }
}

/** Whether it is now shown: by its banner in an app in use, else by a notification. */
async function announce({ device }: AlertParts, alert: Alert) {
  if (!device.attention.isInUse()) {
    return device.notifications.show(notificationOf(alert)).catch(() => false);
  }
  // An earlier alert about this visit may have left words that are no longer true.
  await device.notifications.cancel(alert.subject_id).catch(ignore);
  return true;
}

/** Shows what is new, and confirms what its owner can be counted on to notice. The rest is mailed. */
export async function announceNew(parts: AlertParts, alerts: Alert[]) {
  const { api, device } = parts;
  const before = (await device.cache.getItem(ANNOUNCED))?.split(' ') ?? [];
  const announced: Alert[] = [];
  for (const alert of alerts) {
    if (before.includes(roundKey(alert)) || (await announce(parts, alert))) {
      announced.push(alert);
    }
  }
  await device.cache.setItem(ANNOUNCED, announced.map(roundKey).join(' '));

  if (device.attention.isCarried || device.attention.isInUse()) {
    await Promise.all(
      announced
        .filter(alert => !alert.shown)
        .map(alert => api.call('confirmAlertShown', roundInput(alert))),
    );
  }
}
