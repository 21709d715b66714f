import type { CheckedInput, EventChannel } from '@anteroom/contract';
import type { Context, Member } from '../context';
import { changeVisit } from './change';

export const decide = (
  ctx: Context,
  member: Member,
  visitId: string,
  { decision, reason }: CheckedInput<'decideVisit'>['body'],
  channel?: EventChannel,
) =>
  changeVisit(ctx, member, visitId, 'decide', ({ now }) =>
    decision === 'accept'
      ? {
          event: 'accepted',
          channel,
          set: { status: 'checked_in', approved_at: now, checked_in_at: now },
        }
      : {
          event: 'rejected',
          channel,
          set: { status: 'rejected' },
          record: { rejected_reason: reason },
        },
  );
