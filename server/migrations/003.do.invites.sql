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
  -- Counts the mails queued. The last decides the send status, and numbers the calendar entry.
  mailing integer not null default 0,
  -- The rule of a series as the host gave it, for the guest's mail and calendar.
  series jsonb,
  repeats boolean not null generated always as (series is not null) stored,
  -- The guest has answered the location's form on their pass page.
  filled_ahead boolean not null default false,
  language text not null default 'en',
  unique (org_id, id)
);
