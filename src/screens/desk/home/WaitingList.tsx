import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text';
import { useDeskVisits } from '../../../hooks/desk';
import { dotted } from '../../../utils/dotted';
import { Decision } from './Decision';
import { WaitingCard } from './WaitingCard';

interface WaitingListProps {
  locationId: string;
  titled?: boolean;
}

/** Who waits, longest first. A decision shows as leaving this list, so it needs no socket. */
export function WaitingList({ locationId, titled }: WaitingListProps) {
  const { t } = useTranslation();
  const query = useDeskVisits('waiting', locationId);
  const waiting = query.data ?? [];
  const [followed, setFollowed] = useState<string[]>([]);
  const forget = useCallback(
    (id: string) => setFollowed(ids => ids.filter(other => other !== id)),
    [],
  );

  const waitingIds = waiting.map(visit => visit.id);
  const newIds = waitingIds.filter(id => !followed.includes(id));
  // What an old, cached list still shows as waiting is no longer news.
  if (newIds.length > 0 && (query.isFetchedAfterMount || !query.isStale)) {
    setFollowed([...followed, ...newIds]);
  }

  return (
    <>
      {titled && waiting.length > 0 && (
        <Text variant="title" heading={2}>
          {dotted(t('desk.waiting.title'), String(waiting.length))}
        </Text>
      )}
      {followed
        .filter(id => !waitingIds.includes(id))
        .map(id => (
          <Decision key={id} id={id} onDone={forget} />
        ))}
      {[...waiting].reverse().map(visit => (
        <WaitingCard key={visit.id} visit={visit} />
      ))}
    </>
  );
}
