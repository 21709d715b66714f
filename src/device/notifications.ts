import type { AlertKind } from '@anteroom/contract';

export type NotificationAction =
  'accept' | 'accept_anyway' | 'reject' | 'left' | 'all_left';

/** Kept by the system, so that it is there for an app that was killed meanwhile. */
export type NotificationData = {
  id: string;
  kind: AlertKind;
  visitId: string;
  title: string;
};

export interface SystemNotification extends NotificationData {
  body: string;
  /** An urgent one sounds and comes to the front. The name is what the system's settings call such notifications. */
  channel: { urgent: boolean; name: string };
  actions: { id: NotificationAction; label: string }[];
}

export interface NotificationResponse {
  /** Absent for a tap on the notification itself. */
  action?: NotificationAction;
  data: NotificationData;
}

export interface Notifications {
  /** Replaces any with the same id. False if the user has turned them off. */
  show(notification: SystemNotification): Promise<boolean>;
  shownIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** A closed app is kept running until the handler has finished. */
  onResponse(
    handler: (response: NotificationResponse) => Promise<void>,
  ): () => void;
}
