import { DAY } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { rooms } from '../../platform/live';
import { withdrawAlerts } from '../alerts/raise';
import type { Caller, Context, Member } from '../context';
import { knownAs } from './read';
import { announce } from './scope';
import type { RollCallRow } from './tables';

// Left open, a drill's marks would count as safe in the next real alarm.
const LAPSES_AFTER_MS = DAY;

/** When a roll call that no one ended has lapsed, if it has. */
export function lapsedAt(startedAt: Date, now: Date) {
  const lapse = new Date(startedAt.getTime() + LAPSES_AFTER_MS);
  return lapse < now ? lapse : null;
}

interface Start {
  id: string;
  locationId: string;
  startedAt: Date;
  endedAt: Date | null;
}

/** The roll call that a device means: one that it knows, else one that ran at the same time, else a new one. */
export async function joinOrStart(
  trx: Db,
  member: Member,
  { id, locationId, startedAt, endedAt }: Start,
): Promise<RollCallRow> {
  const here = trx
    .selectFrom('roll_calls')
    .selectAll()
    .where('org_id', '=', member.org_id)
    .where('location_id', '=', locationId);
  const known = await here.where(knownAs(id)).executeTakeFirst();
  if (known) return known;

  const sinceStart = await here
    .where(where =>
      where('ended_at', 'is', null).or('ended_at', '>', startedAt),
    )
    .orderBy('ended_at', order => order.desc().nullsFirst())
    .execute();
  const overlapping = sinceStart.find(
    other => !endedAt || other.started_at < endedAt,
  );
  const start = { started_at: startedAt, started_by: member.id };
  if (overlapping) {
    return trx
      .updateTable('roll_calls')
      .set({
        start_ids: [...overlapping.start_ids, id],
        ...(startedAt < overlapping.started_at && start),
        // This device is still counting, so the roll call goes on.
        ...(!endedAt && { ended_at: null, ended_by: null }),
      })
      .where('id', '=', overlapping.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }
  return trx
    .insertInto('roll_calls')
    .values({
      org_id: member.org_id,
      location_id: locationId,
      start_ids: [id],
      ...start,
      ended_at: endedAt,
      ended_by: endedAt && member.id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function close(
  ctx: Context,
  trx: Db,
  rollCall: RollCallRow,
  ended_at: Date,
  ended_by: string | null,
) {
  await trx
    .updateTable('roll_calls')
    .set({ ended_at, ended_by })
    .where('id', '=', rollCall.id)
    .execute();
  await withdrawAlerts(ctx, trx, rollCall.id);
  await announce(trx, rollCall, [rooms.organisation(rollCall.org_id)]);
}

/** An end that was made offline does not stop those who have gone on marking since. */
export async function endUnlessContinued(
  ctx: Context,
  trx: Db,
  caller: Member & Caller,
  rollCall: RollCallRow,
  endedAt: Date,
) {
  const laterMark = await trx
    .selectFrom('roll_call_people')
    .select('id')
    .where('roll_call_id', '=', rollCall.id)
    .where('marked_at', '>', endedAt)
    .where('marked_on', '<>', caller.session_id)
    .limit(1)
    .executeTakeFirst();
  if (!laterMark) await close(ctx, trx, rollCall, endedAt, caller.id);
}

export const endForgotten = (ctx: Context) =>
  ctx.db.transaction().execute(async trx => {
    const now = ctx.clock.now();
    const forgotten = await trx
      .selectFrom('roll_calls')
      .selectAll()
      .where('ended_at', 'is', null)
      .where('started_at', '<', new Date(now.getTime() - LAPSES_AFTER_MS))
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const rollCall of forgotten)
      await close(ctx, trx, rollCall, now, null);
  });
