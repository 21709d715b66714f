import type { Location } from '@anteroom/contract';
import { sql } from 'kysely';
import moment from 'moment-timezone';
import { anyOf, type Db } from '../../platform/database';
import type { Context, Member } from '../context';
import { moveVisits } from '../visits/change';
import { renewExpiry, stillInvited } from './change';
import { lockInvited } from './dates';

/** After a location's timezone is corrected, a guest who was told 09:00 is still expected at 09:00. */
export async function keepLocalTimes(
  ctx: Context,
  trx: Db,
  admin: Member,
  { id, timezone }: Location,
  formerTimezone: string,
) {
  const visits = await lockInvited(trx)
    .select(['scheduled_start', 'scheduled_end'])
    .where('org_id', '=', admin.org_id)
    .where('location_id', '=', id)
    .execute();
  const which = stillInvited(visits);
  const moved = (column: 'scheduled_start' | 'scheduled_end') =>
    visits.map(visit =>
      moment.tz(visit[column], formerTimezone).tz(timezone, true).toDate(),
    );
  await sql`
    update visits set scheduled_start = moved.starts, scheduled_end = moved.ends
    from unnest(${which.ids}::uuid[], ${moved('scheduled_start')}::timestamptz[], ${moved('scheduled_end')}::timestamptz[])
      moved (id, starts, ends)
    where visits.id = moved.id`.execute(trx);

  const inviteIds = visits.map(visit => visit.invite_id);
  await trx
    .updateTable('invites')
    .set({ series: sql`series || ${{ timezone }}::jsonb` })
    .where('id', '=', anyOf(inviteIds))
    .execute();
  await renewExpiry(trx, inviteIds);
  await moveVisits(ctx, trx, which, {
    event: 'rescheduled',
    actorId: admin.id,
  });
}
