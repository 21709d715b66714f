import { randomUUID } from 'node:crypto';
import {
  checkSchedule,
  expiryOf,
  type Occasion,
  type VisitorDetails,
} from '@anteroom/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal, valid } from '../../platform/http';
import type { Context, Member } from '../context';
import { queueJobs, type Handler } from '../feature';
import { holdOpenLocation } from '../locations/find';
import { holdActiveHost } from '../staff/active-host';
import { createVisits } from '../visits/create';
import { createOnce } from '../visits/once';
import { mailGuest } from './mail/job';
import { issueToken } from './tokens';

/** Gives each guest a code, a visit for each date and a queued mail, in one transaction. */
export const inviteGuests = (
  ctx: Context,
  { caller, request }: { caller: Member; request: FastifyRequest },
  occasion: Occasion,
  guests: VisitorDetails[],
) =>
  createOnce(ctx, caller, request, async (trx, hash) => {
    const { org_id } = caller;
    const { location_id, host_id = caller.id, purpose } = occasion;
    const { date, start, end, repeat } = occasion;
    const { timezone } = await holdOpenLocation(trx, org_id, location_id);
    await holdActiveHost(trx, org_id, host_id);
    if (host_id !== caller.id && caller.role !== 'admin') {
      throw new Refusal('forbidden');
    }
    const slots = valid(
      checkSchedule(occasion, timezone, ctx.clock.now(), guests.length),
    );
    // Each date has a group of its own, so that its arrivals are counted apart.
    const dates = slots.map(slot => ({
      ...slot,
      group_id: guests.length > 1 ? randomUUID() : null,
    }));

    const cipher = await ctx.keys.of(trx, org_id);
    const invited = guests.map(visitor => ({ visitor, id: randomUUID() }));
    const mailings = await trx
      .insertInto('invites')
      .values(
        invited.map(({ id }) => ({
          id,
          org_id,
          ...issueToken(cipher, id),
          expires_at: expiryOf(slots.at(-1)!.scheduled_end),
          series: repeat ? { date, start, end, repeat, timezone } : null,
          language: occasion.language ?? caller.language,
        })),
      )
      .returning(['id', 'mailing'])
      .execute();
    await queueJobs(
      ctx,
      trx,
      mailGuest,
      mailings.map(mailing => ({ ...mailing, news: 'invited' as const })),
    );

    return createVisits(
      ctx,
      trx,
      caller,
      invited.map(({ id, visitor }, guestAt) => ({
        visitor,
        purpose,
        visits: dates.map((dated, dateAt) => ({
          ...dated,
          source: 'invite',
          location_id,
          host_id,
          invite_id: id,
          idempotency_hash: guestAt === 0 && dateAt === 0 ? hash : null,
        })),
      })),
    );
  });

export const createInvite: Handler<'createInvite'> = (ctx, call) =>
  inviteGuests(ctx, call, call.body, [call.body.visitor]);
