import { searchWords } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';
import type { Cipher } from '../../platform/crypto';
import { anyOf, type Db } from '../../platform/database';
import { allOf, visitsWhere, type Condition } from './filters';
import { hasLocationOrHost, holdsTerms } from './search-index';
import { matchesWord, termsToFind } from './search-terms';

// Four words can be shared in 14 ways. A long row of single letters would make hundreds of look-ups.
const MOST_SHARINGS = 14;

/** The database can only narrow a search to candidates; `matches` decides, once they are decrypted. */
export interface Search {
  /** Candidates whose visitor may match at least one of the words, and whose host matches the rest. */
  byVisitor: Condition;
  /** The same candidates or a few more, as the search index can find them. */
  indexed: Condition;
  /** The hosts who match every word, and so all of whose visits do. */
  hostIds: string[];
  matches(...texts: (string | null | undefined)[]): boolean;
}

export const candidatesOf = (search: Search) =>
  visitsWhere.or([hostedBy(search.hostIds), search.byVisitor]);

interface Host {
  id: string;
  words: string[];
}

const idsOf = (hosts: Host[]) => hosts.map(host => host.id);

const hostedBy = (ids: string[]) =>
  ids.length > 0
    ? visitsWhere('visits.host_id', '=', anyOf(ids))
    : visitsWhere.lit(false);

/** One look-up for each way in which a host and a visitor may share the words between them. */
function byEachSharing(cipher: Cipher, sought: string[], hosts: Host[]) {
  const holding = (words: string[]) =>
    holdsTerms(words.flatMap(word => termsToFind(cipher, word)));
  const hostsByRest = new Map<string, string[]>();
  for (const { id, words } of hosts) {
    const rest = sought.filter(word => !matchesWord(word, words)).join(' ');
    hostsByRest.set(rest, [...(hostsByRest.get(rest) ?? []), id]);
  }
  const shared =
    hostsByRest.size > MOST_SHARINGS
      ? [hasLocationOrHost(idsOf(hosts))]
      : [...hostsByRest].map(([rest, ids]) =>
          allOf(hasLocationOrHost(ids), holding(rest.split(' '))),
        );
  return visitsWhere.or([holding(sought), ...shared]);
}

export function searchFor(
  cipher: Cipher,
  sought: string[],
  hosts: Host[] = [],
): Search {
  const matchesAll = (words: string[]) =>
    sought.every(word => matchesWord(word, words));
  const partly = hosts.filter(host => !matchesAll(host.words));
  return {
    hostIds: idsOf(hosts.filter(host => matchesAll(host.words))),
    byVisitor: allOf(
      ...sought.map(word =>
        visitsWhere.or([
          hostedBy(idsOf(partly.filter(host => matchesWord(word, host.words)))),
          holdsTerms(termsToFind(cipher, word)),
        ]),
      ),
    ),
    indexed: byEachSharing(cipher, sought, partly),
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
