import type {
  Language,
  SEND_STATUSES,
  Schedule,
  SendFailure,
} from '@anteroom/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export type SeriesRule = Required<Schedule> & { timezone: string };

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
      send_failure: SendFailure | null;
      mailing: Generated<number>;
      series: SeriesRule | null;
      repeats: GeneratedAlways<boolean>;
      filled_ahead: Generated<boolean>;
      language: Generated<Language>;
    };
  }
}
