import type { Group } from '@anteroom/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/http';
import type { Context, Member } from '../context';
import { showVisit } from '../visits/read';
import { seenBy } from '../visits/scope';
import { selectOverdueGuests } from './overdue';

const countOf = (condition: string) =>
  sql<number>`(count(*) filter (where ${sql.raw(condition)}) over ())::int`;

/** A group, as far as this member may see its visits. */
export async function summariseGroup(
  ctx: Context,
  db: Db,
  member: Member,
  id: string,
): Promise<Group> {
  const { typicalId, ...counts } = await db
    .selectFrom('visits')
    .leftJoin('invites', 'invites.id', 'visits.invite_id')
    .select([
      'visits.id as typicalId',
      countOf(`status <> 'cancelled'`).as('guests'),
      countOf(`checked_in_at is not null`).as('arrived'),
      countOf(`status = 'invited'`).as('invited'),
      countOf(`status = 'invited' and send_status = 'queued'`).as('queued'),
      countOf(`status = 'invited' and send_status = 'failed'`).as('failed'),
    ])
    .where('group_id', '=', id)
    .where(seenBy(member))
    .orderBy(sql`count(*) over (partition by scheduled_start)`, 'desc')
    .orderBy('seq')
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
  const overdue = await selectOverdueGuests(db, member, id)
    .orderBy('day_at', 'desc')
    .execute();
  const show = (visitId: string) => showVisit(ctx, db, member, visitId);
  return {
    id,
    ...counts,
    overdue: overdue.length,
    last_overdue: overdue[0] ? await show(overdue[0].id) : null,
    visit: await show(typicalId),
  };
}
