import { Refusal, invalidInput } from '../../platform/http';
import type { Handler } from '../feature';
import { holdOpenLocation } from '../locations/find';
import { changeVisit, type Claim, type Move } from './change';
import { showVisit } from './read';

/** The move that checks a visitor out, now or at the time they left. */
export function checkoutMove({ visit, now }: Claim, leftAt?: string): Move {
  const left = leftAt ? new Date(leftAt) : now;
  if (leftAt && (left > now || left < new Date(visit.checked_in_at ?? now))) {
    throw invalidInput({ left_at: 'out_of_range' });
  }
  return {
    event: 'checked_out',
    set: {
      status: 'checked_out',
      checked_out_at: left,
      checkout_recorded_at: now,
    },
  };
}

export const checkOut: Handler<'checkOut'> = async (
  ctx,
  { caller, params, body },
) => {
  try {
    return await changeVisit(ctx, caller, params.id, 'check_out', claim =>
      checkoutMove(claim, body.left_at),
    );
  } catch (error) {
    if (error instanceof Refusal && error.reply.code === 'wrong_status') {
      // A second checkout changes nothing, and is no error.
      const visit = await showVisit(ctx, ctx.db, caller, params.id);
      if (visit.status === 'checked_out') return visit;
    }
    throw error;
  }
};

export const undoCheckout: Handler<'undoCheckout'> = (
  ctx,
  { caller, params },
) =>
  changeVisit(
    ctx,
    caller,
    params.id,
    'undo_checkout',
    async ({ trx, visit }) => {
      await holdOpenLocation(trx, visit.org_id, visit.location_id);
      return {
        event: 'checkout_undone',
        set: {
          status: 'checked_in',
          checked_out_at: null,
          checkout_recorded_at: null,
        },
      };
    },
  );
