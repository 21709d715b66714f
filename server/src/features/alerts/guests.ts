import type { Db } from '../../platform/database';
import type { Member } from '../context';
import { selectOverdueGuests } from '../groups/overdue';
import { seenBy } from '../visits/scope';
import type { AlertRow } from './tables';

function selectGuests(db: Db, host: Member, { kind, subject_id }: AlertRow) {
  const hosted = () =>
    db
      .selectFrom('visits')
      .select('visits.id')
      .where(seenBy({ ...host, role: 'host' }));
  switch (kind) {
    case 'group_overdue':
      return selectOverdueGuests(db, host, subject_id);
    case 'group_arrived':
      return hosted()
        .where('group_id', '=', subject_id)
        .where('checked_in_at', 'is not', null);
    case 'roll_call':
      return hosted().where(
        'visits.id',
        'in',
        db
          .selectFrom('roll_call_people')
          .select('id')
          .where('roll_call_id', '=', subject_id),
      );
    default:
      return undefined;
  }
}

/** An alert about several guests outlives the visit that raised it: the last to arrive of those who remain stands for them. */
export async function withCurrentGuest(db: Db, host: Member, alert: AlertRow) {
  const guest = await selectGuests(db, host, alert)
    ?.orderBy('day_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return guest ? { ...alert, visit_id: guest.id } : alert;
}
