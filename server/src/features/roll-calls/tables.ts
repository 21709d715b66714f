import type { Whereabouts } from '@anteroom/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables as AllTables } from '../../platform/database';

declare module '../../platform/database/tables' {
  interface Tables {
    roll_calls: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      org_id: string;
      location_id: string;
      start_ids: string[];
      started_at: Date;
      started_by: string;
      ended_at: Date | null;
      ended_by: string | null;
    };
    roll_call_people: {
      org_id: string;
      roll_call_id: string;
      id: string;
      added: Generated<boolean>;
      name_encrypted: Buffer | null;
      safe: Generated<boolean>;
      marked_at: Date | null;
      marked_by: string | null;
      marked_on: string | null;
      device_time: Date | null;
      whereabouts: Whereabouts | null;
      note_encrypted: Buffer | null;
    };
  }
}

export type RollCallRow = Selectable<AllTables['roll_calls']>;
