import {
  asksForDecision,
  asksIfLeft,
  wordedAs,
  type Alert,
} from '@anteroom/contract';
import type { NotificationAction, SystemNotification } from '../../device';
import { i18n } from '../../i18n';

/** For the banner and the notification alike. A lock screen may show them, so they leave the purpose out. */
export function wordAlert(alert: Alert) {
  const { visit, group } = alert;
  const kind = wordedAs(alert);
  const replace = {
    ...group,
    visitor: visit.visitor?.full_name,
    location: visit.location.name,
    host: visit.host.full_name,
    note: visit.cancel_note,
  };
  return {
    title: i18n.t(`host.alerts.${kind}.title`, { replace }),
    body: i18n.t(`host.alerts.${kind}.body`, { replace }),
  };
}

export const channelOf = (urgent: boolean) => ({
  urgent,
  name: i18n.t(urgent ? 'host.channels.urgent' : 'host.channels.quiet'),
});

export const buttonsOf = (...ids: NotificationAction[]) =>
  ids.map(id => ({ id, label: i18n.t(`host.actions.${id}`) }));

function answersTo(alert: Alert): NotificationAction[] {
  if (asksForDecision(alert.kind)) return ['accept', 'reject'];
  if (!asksIfLeft(alert.kind)) return [];
  return wordedAs(alert) === 'overdue' ? ['left'] : ['all_left'];
}

export const notificationOf = (alert: Alert): SystemNotification => ({
  id: alert.subject_id,
  kind: alert.kind,
  visitId: alert.visit.id,
  ...wordAlert(alert),
  channel: channelOf(!asksIfLeft(alert.kind)),
  actions: buttonsOf(...answersTo(alert)),
});
