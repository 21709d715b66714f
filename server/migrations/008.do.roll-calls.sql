create table roll_calls (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  org_id uuid not null,
  location_id uuid not null,
  -- The id that each device gave it. Several, when roll calls that were started apart became one.
  start_ids uuid[] not null,
  started_at timestamptz not null,
  started_by uuid not null,
  ended_at timestamptz,
  ended_by uuid,
  unique (org_id, id),
  foreign key (org_id, location_id) references locations (org_id, id) on delete cascade,
  foreign key (org_id, started_by) references users (org_id, id),
  foreign key (org_id, ended_by) references users (org_id, id)
);
create unique index roll_calls_one_open on roll_calls (location_id) where ended_at is null;

-- A visitor's details are read from their visit, so they leave the report when they leave the log.
create table roll_call_people (
  org_id uuid not null,
  roll_call_id uuid not null,
  -- A visit's id unless `added`. No foreign key: a deleted visit still counts.
  id uuid not null,
  added boolean not null default false,
  name_encrypted bytea,
  safe boolean not null default false,
  marked_at timestamptz,
  marked_by uuid,
  -- The session that made the mark, and the time on its own clock, which orders that device's marks exactly.
  marked_on uuid,
  device_time timestamptz,
  whereabouts text check (whereabouts in ('with_me', 'left', 'inside', 'unknown')),
  note_encrypted bytea,
  primary key (roll_call_id, id),
  foreign key (org_id, roll_call_id) references roll_calls (org_id, id) on delete cascade,
  foreign key (org_id, marked_by) references users (org_id, id)
);
create index roll_call_people_notes on roll_call_people (id) where note_encrypted is not null;
create index roll_call_people_names on roll_call_people (roll_call_id) where name_encrypted is not null;
