-- Someone imported without an invitation has no row.
create table staff_invitations (
  user_id uuid primary key,
  org_id uuid not null,
  invited_at timestamptz not null,
  foreign key (org_id, user_id) references users (org_id, id) on delete cascade
);

-- First steps that an administrator has ticked off. Others are read from the staff and visits themselves.
create table first_steps (
  org_id uuid not null references organisations,
  step text not null,
  primary key (org_id, step)
);
