import { LIMITS, matchesSearch, type Visit } from '@anteroom/contract';
import { useEndpoint } from '../api';
import { useDebounced } from '../time';
import { useDeskVisits } from './useDeskVisits';

/** Two characters are a whole name in Chinese. */
const FROM_LENGTH = 2;
const MOST_OF_A_KIND = 3;

const isSamePerson = ({ visitor: a }: Visit, { visitor: b }: Visit) =>
  a?.full_name === b?.full_name && a?.company === b?.company;

/** Whom the desk already knows by the name that is being typed. */
export function useNameOffers(name: string, locationId: string) {
  const q = useDebounced(name.trim(), 150);
  const enabled = q.length >= FROM_LENGTH && q.length <= LIMITS.name;
  const earlier = useEndpoint(
    'findReturningVisitors',
    { query: { q } },
    { enabled, keepPrevious: true, persist: false },
  );

  const named = (visits: Visit[] = []) =>
    enabled
      ? visits
          .filter(visit => matchesSearch(q, visit.visitor?.full_name))
          .slice(0, MOST_OF_A_KIND)
      : [];
  const invited = named(useDeskVisits('expected', locationId).data);
  const onSite = named(useDeskVisits('onSite', locationId).data);
  const waiting = named(useDeskVisits('waiting', locationId).data);
  const today = [...invited, ...onSite, ...waiting];
  const returning = named(
    earlier.data?.items.filter(
      visit => !today.some(other => isSamePerson(visit, other)),
    ),
  );

  return { invited, onSite, waiting, returning };
}
