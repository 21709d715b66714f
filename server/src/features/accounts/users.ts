import { sql } from 'kysely';

/** The columns of the contract's `User`, for `select` and `returning`. */
export const USER_COLUMNS = [
  'users.id',
  'users.org_id',
  'users.full_name',
  'users.email',
  'users.phone',
  'users.role',
  'users.location_ids',
  'users.active',
  'users.push_registered',
  'users.language',
  'users.fire_warden',
  'users.away_until',
  'users.cover_id',
  sql<boolean>`users.password_hash is not null`.as('joined'),
] as const;
