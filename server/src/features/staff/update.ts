import { fold, type User } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import { endSessions } from '../accounts/sessions';
import { passAlertsToAdmins } from '../alerts/deactivation';
import { recordAudit } from '../audit/record';
import type { Context, Member } from '../context';
import { changedKeys } from '../edits';
import type { Handler } from '../feature';
import { holdLocations } from '../locations/find';
import { lockStaff, readmit } from './access';
import { handOver, lockOpenVisits } from './hand-over';
import { leaveAddress, renewInvitation } from './reinvite';
import { STATE, findStaffMember, lockStaffMember, selectStaff } from './read';

/** Someone who is only invited does not count: they may never accept. */
const requireAdministrator = (trx: Db, orgId: string) =>
  selectStaff(trx, orgId)
    .where('users.role', '=', 'admin')
    .where(STATE, '=', 'joined')
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('last_admin'));

async function recordChange(
  ctx: Context,
  trx: Db,
  admin: Member,
  { id, full_name: name, active }: User,
  keys: string[],
) {
  const changed = keys.filter(key => key !== 'active');
  if (changed.length > 0) {
    await recordAudit(ctx, trx, admin, 'staff_changed', { id, name, changed });
  }
  if (keys.includes('active')) {
    const action = active ? 'staff_reactivated' : 'staff_deactivated';
    await recordAudit(ctx, trx, admin, action, { id, name });
  }
}

export const updateStaff: Handler<'updateStaff'> = (
  ctx,
  { caller, params: { id }, body: { hand_over_to: to, ...edit } },
) =>
  ctx.db.transaction().execute(async trx => {
    const { org_id } = caller;
    await lockStaff(trx, org_id);
    await holdLocations(trx, org_id, edit.location_ids ?? []);
    // A decision locks its visit and then its host; the other order could deadlock with one.
    if (to) await lockOpenVisits(trx, org_id, id);
    const before = await lockStaffMember(trx, org_id, id);
    if (to) await handOver(ctx, trx, caller, { from: id, to });

    const changed = changedKeys(before, edit);
    if (changed.length > 0) {
      const after = { ...before, ...edit };
      const isReaddressed = changed.includes('email');
      if (isReaddressed) await leaveAddress(trx, org_id, after);
      await trx
        .updateTable('users')
        .set({ ...edit, search_name: fold(after.full_name) })
        .where('id', '=', id)
        .execute();
      if (before.role === 'admin') await requireAdministrator(trx, org_id);
      if (before.active && !after.active) {
        await endSessions(trx, id);
        await passAlertsToAdmins(ctx, trx, org_id, id);
      } else {
        await readmit(trx, [id]);
      }
      // Either of these has ended the code that they were sent.
      if (isReaddressed || !before.active)
        await renewInvitation(ctx, trx, after);
      await recordChange(ctx, trx, caller, after, changed);
    }
    return findStaffMember(trx, org_id, id);
  });
