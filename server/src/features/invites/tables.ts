import type { Language, SEND_STATUSES } from '@anteroom/contract';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    invites: {
      id: string;
      org_id: string;
      token_hash: Buffer;
      token_encrypted: Buffer;
      expires_at: Date;
      sent_at: Date | null;
      send_status: Generated<(typeof SEND_STATUSES)[number]>;
      send_failure: string | null;
      repeats: Generated<boolean>;
      language: Generated<Language>;
    };
  }
}
