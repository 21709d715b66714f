import { asksForDecision, canWait, type Alert } from '@anteroom/contract';
import type { NotificationAction, SystemNotification } from '../../device';
import { i18n } from '../../i18n';

/** For the banner and the notification alike. A lock screen may show them, so they leave the purpose out. */
export function wordAlert({ kind, visit, group }: Alert) {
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

export const notificationOf = (alert: Alert): SystemNotification => ({
  id: alert.subject_id,
  kind: alert.kind,
  visitId: alert.visit.id,
  ...wordAlert(alert),
  channel: channelOf(!canWait(alert.kind)),
  actions: asksForDecision(alert.kind) ? buttonsOf('accept', 'reject') : [],
});
