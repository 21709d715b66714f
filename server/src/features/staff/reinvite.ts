import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import { dropCodesOf } from '../accounts/codes';
import { dropAlertsOf } from '../alerts/deactivation';
import type { Context } from '../context';
import { addressTaken, sendInvitations } from './invite';
import { selectStaff, type StaffRow } from './read';

/** Before a mistyped address is corrected: whoever reads it must keep no code or link that works. */
export async function leaveAddress(
  trx: Db,
  orgId: string,
  corrected: StaffRow,
) {
  if (corrected.joined) throw new Refusal('already_joined');
  const holder = await selectStaff(trx, orgId)
    .where('users.email', '=', corrected.email)
    .executeTakeFirst();
  if (holder) throw addressTaken();
  await dropCodesOf(trx, corrected.id);
  await dropAlertsOf(trx, corrected.id);
}

/** Mails a new code to someone who was invited and has yet to accept. */
export async function renewInvitation(ctx: Context, trx: Db, person: StaffRow) {
  if (person.active && person.invited_at && !person.joined) {
    await sendInvitations(ctx, trx, [person.id]);
  }
}
