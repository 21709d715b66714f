import type { Group } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import type { Context, Member } from '../context';
import type { Handler } from '../feature';
import {
  cancelVisits,
  lockEditable,
  rescheduleVisits,
  type LockedVisits,
} from '../invites/change';
import { summariseGroup } from './summary';

/** One change to everyone in a group who is still expected, in one transaction. */
const changeGroup = (
  ctx: Context,
  caller: Member,
  { id, everyDate }: { id: string; everyDate?: boolean },
  change: (trx: Db, visits: LockedVisits, group: Group) => Promise<unknown>,
) =>
  ctx.db.transaction().execute(async trx => {
    const group = await summariseGroup(ctx, trx, caller, id);
    const theirInvites = trx
      .selectFrom('visits')
      .select('invite_id')
      .where('group_id', '=', id);
    const visits = await lockEditable(trx, caller)
      .where(is =>
        everyDate
          ? is('invite_id', 'in', theirInvites)
          : is('group_id', '=', id),
      )
      .execute();
    if (visits.length === 0) {
      throw new Refusal(group.invited > 0 ? 'forbidden' : 'wrong_status');
    }
    await change(trx, visits, group);
    return summariseGroup(ctx, trx, caller, id);
  });

export const rescheduleGroup: Handler<'rescheduleGroup'> = (
  ctx,
  { caller, params, body },
) =>
  changeGroup(ctx, caller, params, (trx, visits, { visit }) =>
    rescheduleVisits(ctx, trx, caller, visits, {
      ...body,
      timezone: visit.location.timezone,
    }),
  );

export const cancelGroup: Handler<'cancelGroup'> = (
  ctx,
  { caller, params, body },
) =>
  changeGroup(
    ctx,
    caller,
    { id: params.id, everyDate: body.every_date },
    (trx, visits) => cancelVisits(ctx, trx, caller, visits),
  );
