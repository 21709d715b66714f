import type { AlertKind } from './alert';

/** What is sent towards a closed app: ids, and nothing personal. */
export interface PushMessage {
  type: 'raised' | 'cleared';
  kind: AlertKind;
  alert_id: string;
  round: number;
  user_id: string;
  visit_id: string;
  subject_id: string;
  /** What `PushChannel.register` gave on each of the user's signed-in devices. */
  devices: string[];
}
