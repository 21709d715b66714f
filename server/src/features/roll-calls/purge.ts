import { sql } from 'kysely';
import type { Context } from '../context';

/** Erases what a report holds by itself: notes on visitors who are gone from the log, and added names past retention. */
export async function purgeReports({ db, clock }: Context) {
  await sql`
    update roll_call_people people set note_encrypted = null
    where note_encrypted is not null
      and not exists (select from visits where visits.id = people.id and visitor_id is not null)`.execute(
    db,
  );
  await sql`
    update roll_call_people people set name_encrypted = null
    from roll_calls join locations on locations.id = roll_calls.location_id
    where name_encrypted is not null and roll_calls.id = people.roll_call_id
      and ended_at + make_interval(days => retention_days) < ${clock.now()}`.execute(
    db,
  );
}
