-- Visits point at their invitation, because one code serves every date of a series.
create table invites (
  id uuid primary key,
  org_id uuid not null references organisations,
  token_hash bytea not null unique,
  token_encrypted bytea not null,
  expires_at timestamptz not null,
  sent_at timestamptz,
  send_status text not null default 'queued' check (send_status in ('queued', 'sent', 'failed')),
  send_failure text,
  repeats boolean not null default false,
  language text not null default 'en',
  unique (org_id, id)
);
