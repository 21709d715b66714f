import type { Input, Visit } from '@anteroom/contract';
import { sql } from 'kysely';
import type { Office, Person } from './office';
import type { TestServer } from './server';

export type LogQuery = Input<'listVisits'>['query'];

/** Every page of the log, as one person sees it. */
export async function readLog(person: Person, query: LogQuery = {}) {
  const visits: Visit[] = [];
  let cursor: string | undefined;
  do {
    const page = await person.call('listVisits', {
      query: { ...query, cursor },
    });
    visits.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return visits;
}

export const namesInLog = async (person: Person, query?: LogQuery) =>
  (await readLog(person, query)).map(visit => visit.visitor?.full_name);

export const named = (full_name: string, company?: string) => ({
  visitor: { full_name, company },
});

/** Fills the log at once with visits whose personal details are purged. */
export async function addBareVisits(
  { ctx }: TestServer,
  { location, host }: Office,
  count: number,
) {
  await sql`insert into visits (id, org_id, location_id, host_id, created_by, created_at, status, source)
    select gen_random_uuid(), ${host.org_id}, ${location.id}, ${host.id}, ${host.id}, ${ctx.clock.now()},
      'cancelled', 'walk_in'
    from generate_series(1, ${count}::integer)`.execute(ctx.db);
}
