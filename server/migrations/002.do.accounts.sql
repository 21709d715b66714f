-- One signed-in device. Its refresh token is derived from the id and the generation, and is not stored.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  generation integer not null default 0,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
