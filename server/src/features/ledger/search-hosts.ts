import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { matchesWord } from './search-terms';

export interface Host {
  id: string;
  words: string[];
}

export interface Staff {
  count: number;
  /** Those whose names may match one of the words sought. */
  hosts: Host[];
}

export const idsOf = (hosts: Host[]) => hosts.map(host => host.id);

/** The hosts whose names match at least one of these words. */
export const bearing = (sought: string[], hosts: Host[]) =>
  hosts.filter(host => sought.some(word => matchesWord(word, host.words)));

export async function findStaff(db: Db, orgId: string, sought: string[]) {
  const holdsWord = sql.join(
    sought.map(word => sql`strpos(search_name, ${word}) > 0`),
    sql` or `,
  );
  const host = sql`json_build_object('id', id, 'words', string_to_array(search_name, ' '))`;
  const { rows } = await sql<Staff>`
    select count(*), coalesce(json_agg(${host}) filter (where ${holdsWord}), '[]') as hosts
    from users where org_id = ${orgId}`.execute(db);
  return rows[0]!;
}
