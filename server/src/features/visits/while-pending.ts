import { Refusal } from '../../platform/http';
import type { Handler } from '../feature';
import { holdActiveHost } from '../staff/active-host';
import { changeVisit } from './change';

export const remindHost: Handler<'remindHost'> = (ctx, { caller, params }) =>
  changeVisit(ctx, caller, params.id, 'remind', () => ({ event: 'reminded' }));

export const escalateVisit: Handler<'escalateVisit'> = (
  ctx,
  { caller, params },
) =>
  changeVisit(ctx, caller, params.id, 'escalate', () => ({
    event: 'escalated',
    set: { escalated: true },
  }));

export const changeHost: Handler<'changeHost'> = (
  ctx,
  { caller, params, body },
) =>
  changeVisit(ctx, caller, params.id, 'change_host', async ({ trx, now }) => {
    if (body.host_id === caller.id) throw new Refusal('own_host');
    await holdActiveHost(trx, caller.org_id, body.host_id);
    return {
      event: 'host_changed',
      set: {
        host_id: body.host_id,
        pending_since: now,
        escalated: false,
        unreachable: false,
      },
    };
  });

export const cancelVisit: Handler<'cancelVisit'> = (
  ctx,
  { caller, params, body },
) =>
  changeVisit(ctx, caller, params.id, 'cancel', () => ({
    event: 'cancelled',
    set: { status: 'cancelled' },
    record: { cancel_note: body.note },
  }));
