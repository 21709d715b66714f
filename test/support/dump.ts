import { sql } from 'kysely';
import type { Db } from '../../server/src/platform/database';

async function tablesWith(db: Db, columns: string[]) {
  const { rows } = await sql<{ schema: string; name: string }>`
    select table_schema as schema, table_name as name from information_schema.columns
    where table_schema not in ('pg_catalog', 'information_schema')
    group by 1, 2 having array_agg(column_name::text) @> ${columns}::text[] order by 1, 2`.execute(
    db,
  );
  return rows.map(({ schema, name }) => sql.id(schema, name));
}

/** Every row of every table as text, the job queue's too, or only an organisation's rows. Bytes are in hex. */
export async function dumpRows(db: Db, orgId?: string) {
  const lines: string[] = [];
  for (const table of await tablesWith(db, orgId ? ['org_id'] : [])) {
    const { rows } = await sql<{ line: string }>`
      select t::text as line from ${table} t
      where ${orgId ? sql`org_id = ${orgId}` : true} order by 1`.execute(db);
    lines.push(...rows.map(({ line }) => line));
  }
  return lines;
}

/** A few ids from each of an organisation's tables. */
export async function someIdsOf(db: Db, orgId: string) {
  const ids: string[] = [];
  for (const table of await tablesWith(db, ['org_id', 'id'])) {
    const { rows } = await sql<{ id: string }>`
      select id from ${table} where org_id = ${orgId} limit 4`.execute(db);
    ids.push(...rows.map(({ id }) => id));
  }
  return ids;
}
