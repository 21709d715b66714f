import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text';
import { useDeskVisits } from '../../../hooks/desk';
import { useStored } from '../../../redux';
import { dotted } from '../../../utils/dotted';
import { RejectedCard } from './RejectedCard';
import { WaitingCard } from './WaitingCard';

interface WaitingListProps {
  locationId: string;
  titled?: boolean;
}

/** Who was just rejected, then who waits, longest first. */
export function WaitingList({ locationId, titled }: WaitingListProps) {
  const { t } = useTranslation();
  const waiting = useDeskVisits('waiting', locationId).data ?? [];
  const rejectedIds = useStored(state => state.desk.rejectedIds);

  return (
    <>
      {titled && waiting.length > 0 && (
        <Text variant="title" heading={2}>
          {dotted(t('desk.waiting.title'), String(waiting.length))}
        </Text>
      )}
      {rejectedIds.map(id => (
        <RejectedCard key={id} id={id} locationId={locationId} />
      ))}
      {[...waiting].reverse().map(visit => (
        <WaitingCard key={visit.id} visit={visit} />
      ))}
    </>
  );
}
