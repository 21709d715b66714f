import { searchWords } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';

/** People whose name or address holds every word of the query. */
export function matchesPerson(query: string) {
  const conditions = searchWords(query).map(word => {
    // Colleagues share a domain, so letters from it would match everyone.
    const address = /[@.]/.test(word)
      ? sql`users.email`
      : sql`split_part(users.email, '@', 1)`;
    return sql`(strpos(users.search_name, ${word}) > 0 or strpos(${address}, ${word}) > 0)`;
  });
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** Whether a word of the name begins as the query does: "ann" means Ann sooner than Joanna. */
export const nameStartsLike = (query: string) =>
  sql<SqlBool>`strpos(' ' || users.search_name, ${` ${searchWords(query)[0] ?? ''}`}) > 0`;
