import { searchWords } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import type { Cipher } from '../../platform/crypto';
import { anyOf, type Db } from '../../platform/database';
import { allOf, visitsWhere, type Condition } from './filters';
import { matchesWord, termsToFind } from './search-terms';

/** The database can only narrow a search to candidates; `matches` decides, once they are decrypted. */
export interface Search {
  /** Candidates whose visitor may match at least one of the words, and whose host matches the rest. */
  byVisitor: Condition;
  /** Visits whose host matches every word. */
  byHost: Condition;
  matches(...texts: (string | null | undefined)[]): boolean;
}

export const candidatesOf = (search: Search) =>
  visitsWhere.or([search.byHost, search.byVisitor]);

interface Host {
  id: string;
  words: string[];
}

const hostedBy = (hosts: Host[]) =>
  hosts.length > 0
    ? visitsWhere('visits.host_id', '=', anyOf(hosts.map(host => host.id)))
    : visitsWhere.lit(false);

export function searchFor(
  cipher: Cipher,
  sought: string[],
  hosts: Host[] = [],
): Search {
  const matchesAll = (words: string[]) =>
    sought.every(word => matchesWord(word, words));
  const partly = hosts.filter(host => !matchesAll(host.words));
  return {
    byHost: hostedBy(hosts.filter(host => matchesAll(host.words))),
    byVisitor: allOf(
      ...sought.map(word =>
        visitsWhere.or([
          hostedBy(partly.filter(host => matchesWord(word, host.words))),
          sql<SqlBool>`visits.search_terms @> ${termsToFind(cipher, word)}`,
        ]),
      ),
    ),
    matches: (...texts) => matchesAll(searchWords(texts.join(' '))),
  };
}

/** A search of visitors' names and companies and of hosts' names. Undefined if the text has no word. */
export async function prepareSearch(
  db: Db,
  cipher: Cipher,
  orgId: string,
  text = '',
) {
  const sought = [...new Set(searchWords(text))];
  if (sought.length === 0) return undefined;
  const staff = await db
    .selectFrom('users')
    .select(['id', 'search_name'])
    .where('org_id', '=', orgId)
    .where(({ or }) =>
      or(sought.map(word => sql<SqlBool>`strpos(search_name, ${word}) > 0`)),
    )
    .execute();
  return searchFor(
    cipher,
    sought,
    staff.map(({ id, search_name }) => ({ id, words: search_name.split(' ') })),
  );
}
