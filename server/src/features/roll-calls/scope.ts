import { runsRollCalls } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import { publish } from '../../platform/bus';
import { inBatches, type Db } from '../../platform/database';
import { rooms } from '../../platform/live';
import type { Member } from '../context';
import type { RollCallRow } from './tables';

/** The condition on `locations` for those where this member may run a roll call. */
export function runBy(member: Member) {
  const own = member.location_ids.filter(id => runsRollCalls(member, id));
  const reach =
    member.role === 'admin' ? sql`true` : sql`locations.id = any(${own})`;
  return sql<SqlBool>`(locations.org_id = ${member.org_id} and ${reach})`;
}

// A bus message holds 8,000 bytes.
const ROOMS_PER_MESSAGE = 100;

/** Tells those who run the roll call, and the rooms in `others`, to read it again. */
export async function announce(
  trx: Db,
  rollCall: RollCallRow,
  others: string[] = [],
) {
  const { id, org_id, location_id } = rollCall;
  const wardens = await trx
    .selectFrom('users')
    .select('id')
    .where('org_id', '=', org_id)
    .where('fire_warden', '=', true)
    .where(sql<SqlBool>`${location_id} = any(location_ids)`)
    .execute();
  const audience = new Set([
    rooms.admins(org_id),
    rooms.desk(location_id),
    ...wardens.map(warden => rooms.user(warden.id)),
    ...others,
  ]);
  await publish(
    trx,
    [...inBatches([...audience], ROOMS_PER_MESSAGE)].map(batch => ({
      kind: 'emit',
      rooms: batch,
      event: 'roll_call.changed',
      payload: { roll_call_id: id, location_id },
    })),
  );
}
