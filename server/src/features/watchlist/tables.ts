import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    watchlist_entries: {
      id: string;
      org_id: string;
      revision: Generated<number>;
      details_encrypted: Buffer | null;
      visits_checked: Generated<boolean>;
      created_at: Date;
    };
  }
}
