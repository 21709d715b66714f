import type { AlertKind } from '@anteroom/contract';
import type { Generated, Selectable } from 'kysely';

interface AlertsTable {
  id: Generated<string>;
  org_id: string;
  user_id: string;
  kind: AlertKind;
  subject_id: string;
  visit_id: string;
  round: Generated<number>;
  raised_at: Date;
  mail_due_at: Date | null;
  again_at: Date | null;
  shown: Generated<boolean>;
  reached: Generated<boolean>;
  closed: Generated<boolean>;
}

export type AlertRow = Selectable<AlertsTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    alerts: AlertsTable;
    push_devices: {
      session_id: string;
      org_id: string;
      user_id: string;
      address: string;
    };
  }
}
