import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    sessions: {
      id: Generated<string>;
      user_id: string;
      generation: Generated<number>;
      expires_at: Date;
    };
  }
}
