-- One person's alert about one subject. Whether it still stands is read from its visit, so a decision writes nothing here.
create table alerts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  kind text not null,
  -- The visit, series, group or roll call.
  subject_id uuid not null,
  -- No foreign key: an alert about several guests outlives the visit that raised it.
  visit_id uuid not null,
  round integer not null default 1,
  raised_at timestamptz not null,
  -- Null once the mail is queued, or no longer needed.
  mail_due_at timestamptz,
  -- When to raise it again, for a group's arrivals that were gathered meanwhile.
  again_at timestamptz,
  shown boolean not null default false,
  -- This round got through, by any channel.
  reached boolean not null default false,
  closed boolean not null default false,
  unique (subject_id, kind, user_id),
  foreign key (org_id, user_id) references users (org_id, id) on delete cascade
);
create index alerts_by_user on alerts (user_id, raised_at);
create index alerts_by_visit on alerts (visit_id);
create index alerts_mail_due on alerts (mail_due_at) where mail_due_at is not null;
create index alerts_again on alerts (again_at) where again_at is not null;

create table push_devices (
  session_id uuid primary key references sessions on delete cascade,
  org_id uuid not null,
  user_id uuid not null,
  address text not null,
  foreign key (org_id, user_id) references users (org_id, id) on delete cascade
);
create index push_devices_by_user on push_devices (org_id, user_id);

-- A session ends in many ways, and each takes its device with it.
create function follow_push_devices() returns trigger language plpgsql as $$
begin
  update users
    set push_registered = exists (select from push_devices where (org_id, user_id) = (users.org_id, users.id))
    where id = coalesce(new.user_id, old.user_id);
  return null;
end $$;
create trigger follow_push_devices after insert or delete on push_devices
  for each row execute function follow_push_devices();
