import { asksForDecision, type Alert } from '@anteroom/contract';
import type {
  NotificationAction,
  NotificationData,
  PushChannel,
} from '../../device';
import { i18n } from '../../i18n';
import { ignore } from '../../utils/ignore';
import { createWatched, type Unsubscribe } from '../../utils/signal';
import { announceNew, clearAnswered } from './announce';
import { answer } from './answer';
import { createBackground } from './background';
import { createBanners } from './banners';
import { createFeed } from './feed';
import { createLanguageMemory } from './language';
import type { AlertParts } from './parts';
import { keepRegistered } from './push-registration';
import { roundInput } from './rounds';

type Tapped = Omit<NotificationData, 'title'>;

/** Serves the socket, the push channel and the notifications' buttons, with or without a screen. */
export function createAlerts(parts: AlertParts) {
  const { api, device } = parts;
  const language = createLanguageMemory(device.preferences);
  const background = createBackground(parts);
  const banners = createBanners();
  const tapped = createWatched<Tapped | null>(null);
  const answering = new Map<string, Promise<void>>();

  const feed = createFeed(parts, async alerts => {
    banners.update(alerts);
    await language.recall();
    await clearAnswered(parts, alerts ?? []).catch(ignore);
    if (alerts?.length) await announceNew(parts, alerts);
  });

  function dismiss(alert: Alert) {
    banners.lower([alert]);
    api.call('dismissAlert', roundInput(alert)).catch(ignore);
  }

  async function open(target: Tapped) {
    tapped.set(target);
    await device.notifications.cancel(target.id).catch(ignore);
    if (!feed.about(target.id)) await feed.refresh();
    const alert = feed.about(target.id);
    // A question stays on the other devices until it is answered.
    if (alert && asksForDecision(alert.kind)) banners.lower([alert]);
    else if (alert) dismiss(alert);
  }

  /** A button pressed twice, or reported by two channels, is one answer. */
  function answerOnce(action: NotificationAction, data: NotificationData) {
    const pending =
      answering.get(data.id) ??
      language
        .recall()
        .then(() => answer(parts, action, data))
        .finally(() => answering.delete(data.id));
    answering.set(data.id, pending);
    return pending;
  }

  const followChannel = (channel: PushChannel) => [
    ...keepRegistered(parts, channel),
    channel.onMessage(feed.refresh),
    channel.onAction((action, visitId) =>
      answerOnce(action, {
        id: visitId,
        kind: 'waiting',
        visitId,
        title:
          feed.about(visitId)?.visit.visitor?.full_name ??
          i18n.t('host.answer.yourVisitor'),
      }),
    ),
  ];

  return {
    banners,
    background,
    /** What was tapped, kept until there is a screen to open it and set it back to null. */
    tapped,
    open,
    dismiss,

    /** Called by each entry, outside React, as a button may be pressed while no screen exists. */
    start(): Unsubscribe {
      const stops = [
        language.follow(),
        ...feed.follow(),
        ...background.follow(),
        ...(device.pushChannel ? followChannel(device.pushChannel) : []),
        device.notifications.onResponse(({ action, data }) =>
          action ? answerOnce(action, data) : open(data),
        ),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
