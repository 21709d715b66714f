import type { NotNull } from 'kysely';
import type { Db } from '../../platform/database';

/** Invitations' visits by their times, soonest first. Callers add the scope. */
export const selectDates = (db: Db) =>
  db
    .selectFrom('visits')
    .select([
      'visits.id',
      'visits.status',
      'visits.scheduled_start',
      'visits.scheduled_end',
    ])
    .$narrowType<{ scheduled_start: NotNull; scheduled_end: NotNull }>()
    .orderBy('visits.scheduled_start');

/** Visits that are still to come, locked in the order that every bulk change uses. Callers add the scope. */
export const lockInvited = (trx: Db) =>
  trx
    .selectFrom('visits')
    .select(['visits.id', 'visits.invite_id'])
    .$narrowType<{ invite_id: NotNull }>()
    .where('visits.status', '=', 'invited')
    .orderBy('visits.seq')
    .forNoKeyUpdate();
