import type {
  EventChannel,
  Visit,
  VisitEventType,
  VisitStatus,
} from '@anteroom/contract';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    visitors: {
      id: string;
      org_id: string;
      details_encrypted: Buffer;
      id_number_encrypted: Buffer | null;
    };
    visits: {
      id: string;
      seq: GeneratedAlways<number>;
      org_id: string;
      location_id: string;
      visitor_id: string | null;
      host_id: string;
      invite_id: string | null;
      group_id: string | null;
      record_encrypted: Buffer | null;
      drawings_encrypted: Buffer | null;
      field_revisions: Generated<number[]>;
      search_terms: Generated<number[]>;
      status: VisitStatus;
      source: Visit['source'];
      held: Generated<boolean>;
      refused: Generated<boolean>;
      cleared_matches: Generated<string[]>;
      escalated: Generated<boolean>;
      unreachable: Generated<boolean>;
      details_missing: Generated<boolean>;
      scheduled_start: Date | null;
      scheduled_end: Date | null;
      pending_since: Date | null;
      approved_at: Date | null;
      checked_in_at: Date | null;
      checked_out_at: Date | null;
      checkout_recorded_at: Date | null;
      created_by: string;
      created_at: Date;
      day_at: GeneratedAlways<Date>;
      idempotency_hash: Buffer | null;
    };
    visit_events: {
      seq: GeneratedAlways<number>;
      id: Generated<string>;
      org_id: string;
      location_id: string;
      visit_id: string;
      actor_id: string | null;
      type: VisitEventType;
      channel: EventChannel | null;
      at: Date;
      in_feed: Generated<boolean>;
    };
  }
}
