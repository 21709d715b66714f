import type { StaffMember, StaffState } from '@anteroom/contract';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/http';
import { USER_COLUMNS } from '../accounts/users';
import { readCursor, toPage } from '../cursor';
import type { Handler } from '../feature';
import { matchesPerson } from './search';

export const STATE = sql<StaffState>`case
  when not users.active then 'deactivated'
  when users.password_hash is not null then 'joined'
  when staff_invitations.invited_at is not null then 'invited'
  else 'not_invited' end`;

export const selectStaff = (db: Db, orgId: string) =>
  db
    .selectFrom('users')
    .leftJoin('staff_invitations', 'staff_invitations.user_id', 'users.id')
    .select([
      ...USER_COLUMNS,
      'staff_invitations.invited_at',
      STATE.as('state'),
    ])
    .where('users.org_id', '=', orgId);

export type StaffRow = InferResult<ReturnType<typeof selectStaff>>[number];

const toStaffMember = (row: StaffRow): StaffMember => ({
  ...row,
  invited_at: row.invited_at && row.invited_at.toISOString(),
});

export const findStaffMember = (db: Db, orgId: string, id: string) =>
  selectStaff(db, orgId)
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(notFound)
    .then(toStaffMember);

/** Locks a person against other changes, and against being given a visit. */
export const lockStaffMember = (trx: Db, orgId: string, id: string) =>
  selectStaff(trx, orgId)
    .where('users.id', '=', id)
    .forUpdate('users')
    .executeTakeFirstOrThrow(notFound);

export const listStaff: Handler<'listStaff'> = async (
  ctx,
  { caller, query },
) => {
  const { q, role, state, cursor, limit } = query;
  const after = readCursor<string[]>(ctx, 'staff', cursor);
  let matching = selectStaff(ctx.db, caller.org_id)
    .select('users.search_name')
    .where(matchesPerson(q));
  if (role) matching = matching.where('users.role', '=', role);
  if (state) matching = matching.where(STATE, '=', state);
  if (after) {
    matching = matching.where(
      sql<boolean>`(users.search_name, users.id) > (${sql.join(after)})`,
    );
  }
  const rows = await matching
    .orderBy('users.search_name')
    .orderBy('users.id')
    .limit(limit + 1)
    .execute();

  const placed = rows.map(({ search_name, ...row }) => ({
    member: toStaffMember(row),
    position: [search_name, row.id],
  }));
  const page = toPage(ctx, 'staff', placed, limit, row => row.position);
  return { ...page, items: page.items.map(row => row.member) };
};
