import type { Cipher } from '../../platform/crypto';
import { allOf, visitsWhere } from './filters';
import { bearing, idsOf, type Host, type Staff } from './search-hosts';
import { hasLocationOrHost, holdsTerms } from './search-index';
import { matchesWord, termsToFind } from './search-terms';

// Four words can be shared in 14 ways. A long row of single letters would make hundreds of look-ups.
const MOST_SHARINGS = 14;
/** A name or initial that more than this share of the staff bears costs the index more time than it saves. */
const WIDESPREAD = 0.15;

/** The words that are worth looking up. The rarest among the staff always is. */
export function tellingWords(sought: string[], { hosts, count }: Staff) {
  const bearers = sought.map(word => bearing([word], hosts).length);
  const most = Math.max(WIDESPREAD * count, Math.min(...bearers));
  return sought.filter((_, at) => bearers[at]! <= most);
}

/** One look-up for each way in which a host and a visitor may share the words between them. */
export function lookUpsFor(cipher: Cipher, sought: string[], hosts: Host[]) {
  const holding = (words: string[]) =>
    holdsTerms(words.flatMap(word => termsToFind(cipher, word)));
  const sharers = bearing(sought, hosts);
  const hostsByRest = new Map<string, string[]>();
  for (const { id, words } of sharers) {
    const rest = sought.filter(word => !matchesWord(word, words)).join(' ');
    hostsByRest.set(rest, [...(hostsByRest.get(rest) ?? []), id]);
  }
  const shared =
    hostsByRest.size > MOST_SHARINGS
      ? [hasLocationOrHost(idsOf(sharers))]
      : [...hostsByRest].map(([rest, ids]) =>
          allOf(
            hasLocationOrHost(ids),
            rest ? holding(rest.split(' ')) : undefined,
          ),
        );
  return visitsWhere.or([holding(sought), ...shared]);
}
