import {
  missingFields,
  runsDesk,
  scanRefusal,
  tokenInCode,
  visitIdOnBadge,
  visitMeantNow,
  type Visit,
} from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import type { Context, Member } from '../context';
import type { Handler } from '../feature';
import { currentFields } from '../forms/fields';
import { findLocation } from '../locations/find';
import { moveVisits } from '../visits/change';
import { findVisit, readVisit, showVisit } from '../visits/read';
import { reportHeldArrival } from '../watchlist/arrival';
import { lockInvited, selectDates } from './dates';
import { hashToken } from './tokens';

interface Desk {
  member: Member;
  locationId: string;
}

function deskOf(member: Member, locationId: string): Desk {
  if (!runsDesk(member, locationId)) throw new Refusal('forbidden');
  return { member, locationId };
}

async function findScanned(ctx: Context, db: Db, desk: Desk, id: string) {
  const visit = await readVisit(ctx, db, id);
  if (visit?.org_id !== desk.member.org_id) throw new Refusal('invalid_code');
  return visit;
}

function refusalAt(ctx: Context, desk: Desk, visit: Visit) {
  const code = scanRefusal(visit, desk.locationId, ctx.clock.now());
  if (code === 'wrong_location') {
    // This desk may not see the visit, so it learns only where to send the guest.
    const location = visit.location.name;
    const message = `This invitation is for ${location}`;
    return new Refusal(code, { message, values: { location } });
  }
  return code && new Refusal(code, { visit_id: visit.id });
}

async function checkIn(
  ctx: Context,
  desk: Desk,
  id: string,
  channel: 'qr' | 'desk',
) {
  const outcome = await ctx.db.transaction().execute(async trx => {
    await lockInvited(trx).where('id', '=', id).execute();
    const visit = await findScanned(ctx, trx, desk, id);
    const refusal = refusalAt(ctx, desk, visit);
    if (refusal?.reply.code === 'held') {
      await reportHeldArrival(ctx, trx, desk.member, visit, channel);
    }
    // Thrown here, it would undo the report.
    if (refusal) return refusal;
    const missing = missingFields(await currentFields(trx, desk.locationId), {
      visitor: visit.visitor ?? {},
      answers: visit.answers,
    });
    const now = ctx.clock.now();
    await moveVisits(
      ctx,
      trx,
      { ids: [id], from: ['invited'] },
      {
        event: 'checked_in',
        channel,
        actorId: desk.member.id,
        at: now,
        set: {
          status: 'checked_in',
          approved_at: now,
          checked_in_at: now,
          details_missing: missing.length > 0,
        },
      },
    );
    return showVisit(ctx, trx, desk.member, id);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

async function visitOfToken(ctx: Context, orgId: string, token: string) {
  const dates = await selectDates(ctx.db)
    .innerJoin('invites', 'invites.id', 'visits.invite_id')
    .innerJoin('locations', 'locations.id', 'visits.location_id')
    .select('locations.timezone')
    .where('invites.org_id', '=', orgId)
    .where('invites.token_hash', '=', hashToken(token))
    .execute();
  return dates[0] && visitMeantNow(dates, dates[0].timezone, ctx.clock.now());
}

export const checkInByCode: Handler<'checkInByCode'> = async (
  ctx,
  { caller, body },
) => {
  await findLocation(ctx.db, caller.org_id, body.location_id);
  const desk = deskOf(caller, body.location_id);
  const token = tokenInCode(body.code);
  const visit = token && (await visitOfToken(ctx, caller.org_id, token));
  if (visit) return checkIn(ctx, desk, visit.id, 'qr');

  // A badge admits no one: its refusal is what offers the checkout.
  const badgeId = visitIdOnBadge(body.code);
  const badged = badgeId && (await findScanned(ctx, ctx.db, desk, badgeId));
  throw (badged && refusalAt(ctx, desk, badged)) || new Refusal('invalid_code');
};

export const checkInByHand: Handler<'checkInByHand'> = async (
  ctx,
  { caller, params },
) => {
  const { visit } = await findVisit(ctx, ctx.db, caller, params.id);
  const desk = deskOf(caller, visit.location_id);
  if (visit.source !== 'invite') throw new Refusal('wrong_status');
  return checkIn(ctx, desk, visit.id, 'desk');
};
