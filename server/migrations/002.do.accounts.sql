-- One signed-in device. Its refresh token is derived from the id and the generation, and is not stored.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  generation integer not null default 0,
  expires_at timestamptz not null,
  -- Whether a refresh puts the expiry off. A shared PC's sign-in ends on time.
  renews boolean not null
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);

-- Mailed codes. A new one takes the slot of the one before it.
create table codes (
  slot text primary key,
  id uuid not null unique,
  purpose text not null check (purpose in ('sign_up', 'reset', 'invitation')),
  email text not null,
  -- Set for an invitation, as several organisations may invite one address.
  user_id uuid references users on delete cascade,
  sealed_code bytea not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);
create index codes_by_email on codes (email, purpose);
create index codes_by_user on codes (user_id);

-- Leaky buckets of failed sign-ins and code requests. A key is a keyed hash of what is counted.
create table throttles (
  key bytea primary key,
  empty_at timestamptz not null
);
