import { useState } from 'react';
import { useDeskVisits } from '../../../hooks/desk';
import { Decision } from './Decision';

interface DecisionsProps {
  locationId: string;
}

/** A decision shows as a visit leaving the waiting list, so it needs no socket. */
export function Decisions({ locationId }: DecisionsProps) {
  const query = useDeskVisits('waiting', locationId);
  const [followed, setFollowed] = useState<string[]>([]);
  const forget = (id: string) =>
    setFollowed(ids => ids.filter(other => other !== id));

  const waitingIds = query.data?.map(visit => visit.id) ?? [];
  const newIds = waitingIds.filter(id => !followed.includes(id));
  // What an old, cached list still shows as waiting is no longer news.
  if (newIds.length > 0 && (query.isFetchedAfterMount || !query.isStale)) {
    setFollowed([...followed, ...newIds]);
  }

  return followed
    .filter(id => !waitingIds.includes(id))
    .map(id => <Decision key={id} id={id} onDone={forget} />);
}
