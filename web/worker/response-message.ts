import type { NotificationResponse } from '../../src/device/notifications';

/** The worker tells one tab what was pressed on a notification. */
export interface ResponseMessage {
  type: 'notification-response';
  response: NotificationResponse;
}
