import type { Mark } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import { anyOf, type Db } from '../../platform/database';
import type { Caller, Context } from '../context';
import { amongVisits, enlist } from './enlist';
import { boundToName, selectListed } from './people';
import type { RollCallRow } from './tables';

/** A mark with its time on the server's clock. */
export type TimedMark = Mark & { serverTime: Date };

const IS_LATER = sql<SqlBool>`case
  when roll_call_people.marked_on is null then true
  when roll_call_people.marked_on = excluded.marked_on then excluded.device_time > roll_call_people.device_time
  else excluded.marked_at >= roll_call_people.marked_at end`;

function lastForEachPerson(marks: TimedMark[]) {
  const last = new Map<string, TimedMark>();
  for (const mark of marks) {
    last.set(mark.person_id, { ...last.get(mark.person_id), ...mark });
  }
  return [...last.values()];
}

/** Keeps the latest mark of each person, in whatever order they arrive. Returns the ids of their hosts. */
export async function mergeMarks(
  ctx: Context,
  trx: Db,
  caller: Caller,
  rollCall: RollCallRow,
  marks: TimedMark[],
) {
  const ids = marks.map(mark => mark.person_id);
  // A device that was offline may list someone who had already checked out.
  await enlist(ctx, trx, rollCall, amongVisits(ids));
  const listed = await selectListed(trx, rollCall.id)
    .clearSelect()
    .select(['people.id', 'visits.host_id'])
    .where('people.id', '=', anyOf(ids))
    .execute();
  const listedIds = new Set(listed.map(person => person.id));
  const cipher = await ctx.keys.of(trx, rollCall.org_id);

  const rows = lastForEachPerson(marks)
    .filter(mark => mark.full_name || listedIds.has(mark.person_id))
    .map(({ person_id: id, full_name, safe, at, serverTime }) => ({
      org_id: rollCall.org_id,
      roll_call_id: rollCall.id,
      id,
      added: !listedIds.has(id),
      name_encrypted: full_name
        ? cipher.seal(boundToName(id), full_name)
        : null,
      safe,
      marked_at: serverTime,
      marked_by: caller.id,
      marked_on: caller.session_id,
      device_time: new Date(at),
    }));
  if (rows.length === 0) return [];

  await trx
    .insertInto('roll_call_people')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .columns(['roll_call_id', 'id'])
        .doUpdateSet(({ ref }) => ({
          safe: ref('excluded.safe'),
          marked_at: ref('excluded.marked_at'),
          marked_by: ref('excluded.marked_by'),
          marked_on: ref('excluded.marked_on'),
          device_time: ref('excluded.device_time'),
        }))
        .where(IS_LATER),
    )
    .execute();
  return listed.flatMap(person => person.host_id ?? []);
}
