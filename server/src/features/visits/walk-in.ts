import { checkEntry, runsDesk, type VisitorDetails } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { Refusal, valid } from '../../platform/http';
import type { Context, Member } from '../context';
import type { Handler } from '../feature';
import { fieldsForEntry } from '../forms/fields';
import { holdOpenLocation } from '../locations/find';
import { holdActiveHost } from '../staff/active-host';
import { createVisits } from './create';
import { createOnce } from './once';
import { seenBy } from './scope';
import { readVisitor, isSameVisitor } from './visitors';

/** The visitor row of an earlier visit, if the desk left their details unchanged. */
async function unchangedVisitorId(
  ctx: Context,
  trx: Db,
  member: Member,
  earlierVisitId: string,
  details: VisitorDetails,
) {
  const earlier = await trx
    .selectFrom('visits')
    .select('visitor_id')
    .where('id', '=', earlierVisitId)
    .where(seenBy(member))
    // So that its visitor is not removed before the new visit uses them.
    .forShare()
    .executeTakeFirst();
  if (!earlier?.visitor_id) return undefined;
  const cipher = await ctx.keys.of(trx, member.org_id);
  const known = await readVisitor(trx, cipher, earlier.visitor_id);
  return isSameVisitor(known, details) ? earlier.visitor_id : undefined;
}

export const registerWalkIn: Handler<'registerWalkIn'> = (
  ctx,
  { caller, body, request },
) =>
  createOnce(ctx, caller, request, async (trx, idempotency_hash) => {
    const { location_id, host_id, purpose, returning_visit_id } = body;
    await holdOpenLocation(trx, caller.org_id, location_id);
    if (!runsDesk(caller, location_id)) throw new Refusal('forbidden');
    await holdActiveHost(trx, caller.org_id, host_id);
    const fields = await fieldsForEntry(trx, location_id, body);
    const { visitor, answers } = valid(checkEntry(fields, body));
    const visitorId =
      returning_visit_id &&
      (await unchangedVisitorId(ctx, trx, caller, returning_visit_id, visitor));
    return createVisits(ctx, trx, caller, [
      {
        visitor,
        visitorId,
        purpose,
        form: { answers, fields },
        visits: [{ source: 'walk_in', location_id, host_id, idempotency_hash }],
      },
    ]);
  });
