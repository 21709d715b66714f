import { sql } from 'kysely';
import type { Db } from '../../platform/database';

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

/** The one user to whom an address belongs. Those only invited under it don't count. */
export const selectAccount = (db: Db, email: string) =>
  db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .where('password_hash', 'is not', null);

/** The index that holds this rule. */
export const ONE_ACCOUNT_AN_ADDRESS = 'users_accepted_email';
