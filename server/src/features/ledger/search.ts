import { searchWords } from '@anteroom/contract';
import type { Cipher } from '../../platform/crypto';
import { anyOf, type Db } from '../../platform/database';
import { allOf, visitsWhere, type Condition } from './filters';
import { bearing, findStaff, idsOf, type Staff } from './search-hosts';
import { holdsTerms } from './search-index';
import { lookUpsFor, tellingWords } from './search-look-ups';
import { matchesWord, termsToFind } from './search-terms';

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

const hostedBy = (ids: string[]) =>
  ids.length > 0
    ? visitsWhere('visits.host_id', '=', anyOf(ids))
    : visitsWhere.lit(false);

export function searchFor(
  cipher: Cipher,
  sought: string[],
  staff: Staff = { hosts: [], count: 0 },
): Search {
  const { hosts } = staff;
  const matchesAll = (words: string[]) =>
    sought.every(word => matchesWord(word, words));
  const partly = hosts.filter(host => !matchesAll(host.words));
  return {
    hostIds: idsOf(hosts.filter(host => matchesAll(host.words))),
    byVisitor: allOf(
      ...sought.map(word =>
        visitsWhere.or([
          hostedBy(idsOf(bearing([word], partly))),
          holdsTerms(termsToFind(cipher, word)),
        ]),
      ),
    ),
    indexed: lookUpsFor(cipher, tellingWords(sought, staff), partly),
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
  return searchFor(cipher, sought, await findStaff(db, orgId, sought));
}
