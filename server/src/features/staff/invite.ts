import { fold } from '@anteroom/contract';
import { sql } from 'kysely';
import { anyOf, type Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import { inviteStaff } from '../accounts/invitations';
import { recordAudit } from '../audit/record';
import type { Context } from '../context';
import { refuseIfReferenced } from '../edits';
import type { Handler } from '../feature';
import { holdLocations } from '../locations/find';
import { lockStaff } from './access';
import { STATE, findStaffMember, lockStaffMember, selectStaff } from './read';

export async function sendInvitations(ctx: Context, trx: Db, ids: string[]) {
  if (ids.length === 0) return;
  const invited_at = ctx.clock.now();
  await trx
    .insertInto('staff_invitations')
    .columns(['user_id', 'org_id', 'invited_at'])
    .expression(
      trx
        .selectFrom('users')
        .select(['id', 'org_id', sql`${invited_at}::timestamptz`.as('at')])
        .where('id', '=', anyOf(ids)),
    )
    .onConflict(row => row.column('user_id').doUpdateSet({ invited_at }))
    .execute();
  await inviteStaff(ctx, trx, ids);
}

export const addressTaken = () =>
  new Refusal('already_staff', { fields: { email: 'already_staff' } });

export const addStaffMember: Handler<'inviteStaff'> = (ctx, { caller, body }) =>
  ctx.db.transaction().execute(async trx => {
    const { org_id, language } = caller;
    await lockStaff(trx, org_id);
    await holdLocations(trx, org_id, body.location_ids);
    const { id } = await trx
      .insertInto('users')
      .values({
        ...body,
        org_id,
        language,
        search_name: fold(body.full_name),
        created_at: ctx.clock.now(),
      })
      .onConflict(row => row.columns(['org_id', 'email']).doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(addressTaken);
    await sendInvitations(ctx, trx, [id]);
    await recordAudit(ctx, trx, caller, 'staff_invited', {
      id,
      name: body.full_name,
    });
    return findStaffMember(trx, org_id, id);
  });

async function lockInvitee(trx: Db, orgId: string, id: string) {
  await lockStaff(trx, orgId);
  const invitee = await lockStaffMember(trx, orgId, id);
  if (invitee.joined) throw new Refusal('already_joined');
  return invitee;
}

export const resendStaffInvitation: Handler<'resendStaffInvitation'> = (
  ctx,
  { caller, params: { id } },
) =>
  ctx.db.transaction().execute(async trx => {
    const { active, full_name: name } = await lockInvitee(
      trx,
      caller.org_id,
      id,
    );
    if (!active) throw new Refusal('host_inactive');
    await sendInvitations(ctx, trx, [id]);
    await recordAudit(ctx, trx, caller, 'staff_invited', { id, name });
    return findStaffMember(trx, caller.org_id, id);
  });

export const inviteRemainingStaff: Handler<'inviteRemainingStaff'> = (
  ctx,
  { caller },
) =>
  ctx.db.transaction().execute(async trx => {
    await lockStaff(trx, caller.org_id);
    const remaining = await selectStaff(trx, caller.org_id)
      .where(STATE, '=', 'not_invited')
      .execute();
    const count = remaining.length;
    await sendInvitations(
      ctx,
      trx,
      remaining.map(person => person.id),
    );
    if (count > 0)
      await recordAudit(ctx, trx, caller, 'staff_invited', { count });
    return { invited: count };
  });

export const withdrawStaff: Handler<'withdrawStaff'> = (
  ctx,
  { caller, params: { id } },
) =>
  ctx.db.transaction().execute(async trx => {
    const { full_name: name } = await lockInvitee(trx, caller.org_id, id);
    await trx
      .updateTable('users')
      .set({ cover_id: null })
      .where('org_id', '=', caller.org_id)
      .where('cover_id', '=', id)
      .execute();
    await trx
      .deleteFrom('users')
      .where('id', '=', id)
      .execute()
      .catch(refuseIfReferenced('staff_has_visits'));
    await recordAudit(ctx, trx, caller, 'staff_withdrawn', { id, name });
  });
