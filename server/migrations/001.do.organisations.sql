-- One row, which shows whether SECRET_KEY is the one that this database was written with.
create table installation (
  only_row boolean primary key default true check (only_row),
  key_check bytea not null
);

create table organisations (
  id uuid primary key,
  name text not null,
  -- The key to this organisation's visitor data, wrapped by a key derived from SECRET_KEY.
  data_key bytea not null,
  created_at timestamptz not null
);

create table locations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  timezone text not null,
  archived boolean not null default false,
  address text,
  arrival_notes text,
  retention_days integer check (retention_days > 0),
  unique (org_id, id)
);

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid references organisations,
  full_name text not null,
  -- The name without case or accents.
  search_name text not null,
  email text not null check (email = lower(email)),
  phone text,
  role text not null check (role in ('admin', 'receptionist', 'host')),
  location_ids uuid[] not null default '{}',
  active boolean not null default true,
  push_registered boolean not null default false,
  language text not null default 'en',
  fire_warden boolean not null default false,
  away_until date,
  cover_id uuid,
  -- Null until an invitation is accepted.
  password_hash text,
  created_at timestamptz not null,
  unique (org_id, id),
  unique (org_id, email),
  foreign key (org_id, cover_id) references users (org_id, id)
);
-- An address belongs to an organisation only once its owner has accepted.
create unique index users_accepted_email on users (email) where password_hash is not null;
create index users_by_name on users (org_id, search_name, id);

-- A row is one wording of a field. Changing its label, type or text retires the row and adds another with
-- the same id, so that an answer always points at the wording that it was given under.
create table form_fields (
  revision integer primary key generated always as identity,
  id uuid not null default gen_random_uuid(),
  org_id uuid not null,
  location_id uuid not null,
  label text not null,
  type text not null,
  required boolean not null,
  options text[] not null default '{}',
  ocr_key text not null default 'none',
  text text,
  position integer not null,
  retired boolean not null default false,
  foreign key (org_id, location_id) references locations (org_id, id) on delete cascade
);
create unique index form_fields_current on form_fields (id) where not retired;
create index form_fields_by_location on form_fields (location_id, retired, position);

create table audit_entries (
  seq bigint primary key generated always as identity,
  org_id uuid not null references organisations,
  actor_id uuid,
  action text not null,
  -- What was acted on: ids, counts, and names of staff or locations. Never a visitor's details.
  subject jsonb not null,
  at timestamptz not null,
  foreign key (org_id, actor_id) references users (org_id, id)
);
create index audit_entries_newest on audit_entries (org_id, seq);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;
create trigger append_only before update or delete or truncate on audit_entries
  for each statement execute function refuse_change();
