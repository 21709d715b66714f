import { DAY, runsDesk, runsRollCalls } from '@anteroom/contract';
import { Refusal, invalidInput } from '../../platform/http';
import { rooms } from '../../platform/live';
import type { Member } from '../context';
import type { Handler } from '../feature';
import { lockLocation } from '../locations/find';
import { enlist, presentBetween } from './enlist';
import { endUnlessContinued, joinOrStart, lapsedAt } from './lifecycle';
import { mergeMarks } from './marks';
import { showRollCall } from './read';
import { announce } from './scope';
import type { RollCallRow } from './tables';

// A fire warden may not read the log, and a roll call dated far enough back would list all of it.
const WARDENS_LOOK_BACK_MS = 7 * DAY;

function presentDuring(rollCall: RollCallRow, member: Member, now: Date) {
  const { started_at, ended_at, location_id } = rollCall;
  const earliest = runsDesk(member, location_id)
    ? 0
    : now.getTime() - WARDENS_LOOK_BACK_MS;
  const end = ended_at ?? now;
  return presentBetween(
    new Date(Math.max(started_at.getTime(), earliest)),
    lapsedAt(started_at, end) ?? end,
  );
}

/** A device's clock may be wrong, but it still tells how long ago something was. */
const serverTimes = (now: Date, sentAt: string) => (at: string) => {
  const ago = Math.max(0, Date.parse(sentAt) - Date.parse(at));
  if (ago > now.getTime()) throw invalidInput({ sent_at: 'out_of_range' });
  return new Date(now.getTime() - ago);
};

export const syncRollCall: Handler<'syncRollCall'> = async (
  ctx,
  { caller, params, body },
) => {
  const serverTime = serverTimes(ctx.clock.now(), body.sent_at);
  const startedAt = serverTime(body.started_at);
  const endedAt = body.ended_at ? serverTime(body.ended_at) : null;

  const { id } = await ctx.db.transaction().execute(async trx => {
    // Devices take turns, and a walk-in comes wholly before the start or after it.
    await lockLocation(trx, caller.org_id, params.id);
    if (!runsRollCalls(caller, params.id)) throw new Refusal('forbidden');

    const rollCall = await joinOrStart(trx, caller, {
      id: body.id,
      locationId: params.id,
      startedAt,
      endedAt: endedAt ?? lapsedAt(startedAt, ctx.clock.now()),
    });
    await enlist(
      ctx,
      trx,
      rollCall,
      presentDuring(rollCall, caller, ctx.clock.now()),
    );
    const hostIds = await mergeMarks(
      ctx,
      trx,
      caller,
      rollCall,
      body.marks.map(mark => ({ ...mark, serverTime: serverTime(mark.at) })),
    );
    if (endedAt && !rollCall.ended_at) {
      await endUnlessContinued(ctx, trx, caller, rollCall, endedAt);
    }
    await announce(trx, rollCall, hostIds.map(rooms.user));
    return rollCall;
  });
  return showRollCall(ctx, caller, id);
};
