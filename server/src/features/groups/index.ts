import { withoutRepeats, type groupEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { inviteGuests } from '../invites/create';
import { cancelGroup, rescheduleGroup } from './change';
import { summariseGroup } from './summary';

const handlers: Handlers<typeof groupEndpoints> = {
  createGroup: (ctx, call) =>
    inviteGuests(ctx, call, call.body, withoutRepeats(call.body.guests)),
  getGroup: (ctx, { caller, params }) =>
    summariseGroup(ctx, ctx.db, caller, params.id),
  rescheduleGroup,
  cancelGroup,
};

export const groups: Feature = { handlers };
