import { LIMITS } from '@anteroom/contract';
import { useEndpoint, useVisitList } from '../api';
import { useConnection } from '../connection';

const POLL_MS = 5_000;

const lists = {
  waiting: { status: 'pending' },
  onSite: { status: 'checked_in' },
  expected: { status: 'invited', period: 'today', order: 'soonest' },
} as const;

/** While the socket is down, nothing else would tell of a decision. */
const usePolling = () => useConnection() !== 'live' && POLL_MS;

/** One of the desk's lists, whole, so that it can be read and searched offline. */
export function useDeskVisits(list: keyof typeof lists, locationId: string) {
  const polling = usePolling();
  return useVisitList(
    { ...lists[list], location_id: locationId, limit: LIMITS.page },
    { whole: true, refetchInterval: list !== 'expected' && polling },
  );
}

/** A visit with its timeline, followed until it is decided. */
export function useWatchedVisit(id: string) {
  return useEndpoint(
    'getVisit',
    { params: { id } },
    { refetchInterval: usePolling(), staleTime: 0 },
  );
}
