create table visitors (
  id uuid primary key,
  org_id uuid not null references organisations,
  -- Name, company, e-mail, phone and the masked ID number, as one ciphertext.
  details_encrypted bytea not null,
  -- Apart, so that no list ever decrypts a whole ID number.
  id_number_encrypted bytea,
  unique (org_id, id)
);

create table visits (
  id uuid primary key,
  -- The order of the log. It never changes, so a cursor skips and repeats nothing.
  seq bigint not null unique generated always as identity,
  org_id uuid not null,
  location_id uuid not null,
  -- Null once purged.
  visitor_id uuid,
  host_id uuid not null,
  invite_id uuid,
  group_id uuid,
  -- A copy of the visitor's details, the purpose, the answers and any reason or note, as one ciphertext. Null once purged.
  record_encrypted bytea,
  -- The form_fields rows under which the answers were given.
  field_revisions integer[] not null default '{}',
  -- Keyed hashes of fragments of the visitor's name and company.
  search_terms integer[] not null default '{}',
  status text not null check (status in
    ('invited', 'pending', 'rejected', 'checked_in', 'checked_out', 'cancelled', 'expired')),
  source text not null check (source in ('walk_in', 'invite')),
  held boolean not null default false,
  escalated boolean not null default false,
  unreachable boolean not null default false,
  details_missing boolean not null default false,
  scheduled_start timestamptz,
  scheduled_end timestamptz,
  pending_since timestamptz,
  approved_at timestamptz,
  checked_in_at timestamptz,
  checked_out_at timestamptz,
  checkout_recorded_at timestamptz,
  created_by uuid not null,
  created_at timestamptz not null,
  -- The instant whose local date is the visit's day.
  day_at timestamptz not null generated always as (coalesce(checked_in_at, scheduled_start, created_at)) stored,
  idempotency_hash bytea,
  unique (org_id, id),
  foreign key (org_id, location_id) references locations (org_id, id),
  foreign key (org_id, visitor_id) references visitors (org_id, id),
  foreign key (org_id, host_id) references users (org_id, id),
  foreign key (org_id, created_by) references users (org_id, id),
  foreign key (org_id, invite_id) references invites (org_id, id)
);
create unique index visits_idempotency on visits (idempotency_hash) where idempotency_hash is not null;
create index visits_by_visitor on visits (visitor_id) where visitor_id is not null;
create index visits_by_invite on visits (invite_id) where invite_id is not null;
create index visits_by_group on visits (group_id) where group_id is not null;
create index visits_open on visits (org_id, status, location_id, day_at)
  where status in ('invited', 'pending', 'checked_in');

create table visit_events (
  seq bigint primary key generated always as identity,
  id uuid not null default gen_random_uuid(),
  org_id uuid not null,
  location_id uuid not null,
  visit_id uuid not null,
  actor_id uuid,
  type text not null,
  channel text,
  at timestamptz not null,
  -- Whether the dashboard shows it.
  in_feed boolean not null default false,
  foreign key (org_id, visit_id) references visits (org_id, id) on delete cascade,
  foreign key (org_id, actor_id) references users (org_id, id)
);
create index visit_events_by_visit on visit_events (visit_id);
