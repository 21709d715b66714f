import type { FieldType, Language, OcrKey, Role } from '@anteroom/contract';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';

/** The tables that every feature shares. A feature adds its own by augmenting this interface. */
export interface Tables {
  installation: { key_check: Buffer };
  organisations: {
    id: string;
    name: string;
    data_key: Buffer;
    created_at: Date;
  };
  locations: {
    id: Generated<string>;
    org_id: string;
    name: string;
    timezone: string;
    archived: Generated<boolean>;
    address: string | null;
    arrival_notes: string | null;
    retention_days: number | null;
  };
  users: {
    id: Generated<string>;
    org_id: string | null;
    full_name: string;
    search_name: string;
    email: string;
    phone: string | null;
    role: Role;
    location_ids: Generated<string[]>;
    active: Generated<boolean>;
    push_registered: Generated<boolean>;
    language: Generated<Language>;
    fire_warden: Generated<boolean>;
    away_until: string | null;
    cover_id: string | null;
    password_hash: string | null;
    created_at: Date;
  };
  form_fields: {
    revision: GeneratedAlways<number>;
    id: Generated<string>;
    org_id: string;
    location_id: string;
    label: string;
    type: FieldType;
    required: boolean;
    options: Generated<string[]>;
    ocr_key: Generated<OcrKey>;
    text: string | null;
    position: number;
    retired: Generated<boolean>;
  };
}

/** The pool, or one transaction. Code inside a transaction must use that and never the pool, or it can starve it. */
export type Db = Kysely<Tables>;
