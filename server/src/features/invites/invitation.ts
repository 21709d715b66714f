import { expiryOf, visitMeantNow } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import type { Context } from '../context';
import { findLocation } from '../locations/find';
import { readVisit } from '../visits/read';
import { selectDates } from './dates';
import { hashToken } from './tokens';

type Which = { id: string } | { token: string };

/** All that a guest's mail or page tells. Undefined once its visits are deleted or purged. */
export async function readInvitation(ctx: Context, db: Db, which: Which) {
  const invite = await db
    .selectFrom('invites')
    .innerJoin('organisations', 'organisations.id', 'invites.org_id')
    .selectAll('invites')
    .select('organisations.name as organisation')
    .where(is =>
      'id' in which
        ? is('invites.id', '=', which.id)
        : is('token_hash', '=', hashToken(which.token)),
    )
    .executeTakeFirst();
  if (!invite) return undefined;
  const dates = await selectDates(db)
    .select('location_id')
    .where('invite_id', '=', invite.id)
    .execute();
  if (!dates[0]) return undefined;

  const now = ctx.clock.now();
  const location = await findLocation(db, invite.org_id, dates[0].location_id);
  const toCome = dates.filter(
    date => date.status === 'invited' && now <= expiryOf(date.scheduled_end),
  );
  const nearest = toCome[0] ?? visitMeantNow(dates, location.timezone, now)!;
  const visit = await readVisit(ctx, db, nearest.id);
  if (!visit?.visitor) return undefined;

  const cipher = await ctx.keys.of(db, invite.org_id);
  return {
    ...invite,
    token: cipher.open<string>(invite.id, invite.token_encrypted),
    guest: visit.visitor,
    host: visit.host,
    location,
    dates,
    toCome,
    nearest,
    /** The code still checks someone in or out. */
    isLive: toCome.length > 0 || nearest.status === 'checked_in',
    now,
  };
}

export type Invitation = NonNullable<
  Awaited<ReturnType<typeof readInvitation>>
>;
