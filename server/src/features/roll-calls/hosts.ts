import type { Roster } from '@anteroom/contract';
import { Refusal } from '../../platform/http';
import type { Handler } from '../feature';
import { findVisit } from '../visits/read';
import { seenBy } from '../visits/scope';
import { boundToNote, openPeople, selectListed } from './people';
import { headingOf, selectRollCalls } from './read';
import { announce } from './scope';

export const listGuestsOnRollCall: Handler<'listGuestsOnRollCall'> = async (
  ctx,
  { caller },
) => {
  const open = await selectRollCalls(ctx.db, caller.org_id)
    .where('ended_at', 'is', null)
    .execute();
  const cipher = await ctx.keys.of(ctx.db, caller.org_id);
  const items: Roster[] = [];
  for (const rollCall of open) {
    const guests = await selectListed(ctx.db, rollCall.id)
      .where(seenBy({ ...caller, role: 'host' }))
      .execute();
    if (guests.length === 0) continue;
    items.push({
      location: headingOf(rollCall).location,
      people: openPeople(cipher, guests),
    });
  }
  return { items, next_cursor: null };
};

export const sayWhereGuestIs: Handler<'sayWhereGuestIs'> = (
  ctx,
  { caller, params, body },
) =>
  ctx.db.transaction().execute(async trx => {
    const { visit, cipher } = await findVisit(ctx, trx, caller, params.id);
    if (visit.host_id !== caller.id) throw new Refusal('forbidden');
    const rollCall = await trx
      .updateTable('roll_call_people as people')
      .from('roll_calls')
      .set({
        whereabouts: body.whereabouts,
        note_encrypted: body.note
          ? cipher.seal(boundToNote(visit.id), body.note)
          : null,
      })
      .whereRef('roll_calls.id', '=', 'people.roll_call_id')
      .where('roll_calls.location_id', '=', visit.location_id)
      .where('roll_calls.ended_at', 'is', null)
      .where('people.id', '=', visit.id)
      .returningAll('roll_calls')
      .executeTakeFirstOrThrow(() => new Refusal('no_roll_call'));
    await announce(trx, rollCall);
  });
