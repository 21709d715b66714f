import type { Generated } from 'kysely';

export type CodePurpose = 'sign_up' | 'reset' | 'invitation';

declare module '../../platform/database/tables' {
  interface Tables {
    sessions: {
      id: Generated<string>;
      user_id: string;
      generation: Generated<number>;
      expires_at: Date;
      renews: boolean;
    };
    codes: {
      slot: string;
      id: string;
      purpose: CodePurpose;
      email: string;
      user_id: string | null;
      sealed_code: Buffer;
      tries: Generated<number>;
      expires_at: Date;
    };
    throttles: { key: Buffer; empty_at: Date };
  }
}
