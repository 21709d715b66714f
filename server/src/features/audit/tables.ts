import type { AuditAction, AuditSubject } from '@anteroom/contract';
import type { GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    audit_entries: {
      seq: GeneratedAlways<number>;
      org_id: string;
      actor_id: string | null;
      action: AuditAction;
      subject: AuditSubject;
      at: Date;
    };
  }
}
