import { useMemo } from 'react';
import { usePagedEndpoint, useVisitList } from '../api';
import { useUser } from '../session';

export const MY_VISITS_TABS = ['waiting', 'upcoming', 'past'] as const;
export type MyVisitsTab = (typeof MY_VISITS_TABS)[number];

/** All three lists are read at once, so that each is there when the network is not. */
export function useMyVisits() {
  const { id: host_id } = useUser();
  const waiting = useVisitList({ waiting_on: 'me' }, { whole: true });
  const upcoming = usePagedEndpoint('listInvites', { query: {} });
  const onSite = useVisitList(
    { host_id, status: 'checked_in' },
    { whole: true },
  );
  const ended = useVisitList({
    host_id,
    status: 'checked_out,rejected,cancelled,expired',
    order: 'latest',
  });

  // Longest wait first, so that a new arrival never slides under a thumb.
  const queue = useMemo(() => waiting.data?.slice().reverse(), [waiting.data]);

  // Guests who are still here lead, however long ago they were invited.
  const past = useMemo(() => {
    if (!ended.data) return undefined;
    const endedIds = new Set(ended.data.map(visit => visit.id));
    const here = onSite.data?.filter(visit => !endedIds.has(visit.id)) ?? [];
    return [...here, ...ended.data];
  }, [onSite.data, ended.data]);

  return {
    waiting: { ...waiting, data: queue },
    upcoming,
    past: { ...ended, data: past },
  };
}
