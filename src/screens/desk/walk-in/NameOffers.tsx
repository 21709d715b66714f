import type { Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ExpectedCard } from '../../../components/invites';
import { Text } from '../../../components/text';
import { VisitCard } from '../../../components/visits';
import { useNameOffers } from '../../../hooks/desk';

interface NameOffersProps {
  name: string;
  locationId: string;
  onReturning: (visit: Visit) => void;
  /** The visitor had an invitation, and is in without a walk-in. */
  onCheckedIn: () => void;
}

export function NameOffers({
  name,
  locationId,
  onReturning,
  onCheckedIn,
}: NameOffersProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const offers = useNameOffers(name, locationId);
  const captionOf = (kind: keyof typeof offers) =>
    offers[kind].length > 0 && (
      <Text role="status" variant="caption" color="info">
        {t(`desk.offers.${kind}`)}
      </Text>
    );

  if (!name) {
    return null;
  }
  return (
    <>
      {captionOf('invited')}
      {offers.invited.map(visit => (
        <ExpectedCard key={visit.id} visit={visit} onCheckedIn={onCheckedIn} />
      ))}
      {captionOf('onSite')}
      {offers.onSite.map(visit => (
        <VisitCard
          key={visit.id}
          visit={visit}
          onPress={() => navigate('VisitDetail', { id: visit.id })}
        />
      ))}
      {captionOf('waiting')}
      {offers.waiting.map(visit => (
        <VisitCard
          key={visit.id}
          visit={visit}
          onPress={() => navigate('Waiting', { id: visit.id })}
        />
      ))}
      {captionOf('returning')}
      {offers.returning.map(visit => (
        <VisitCard
          key={visit.id}
          visit={visit}
          tone="info"
          tags={[{ label: t('desk.offers.fillIn'), tone: 'info' }]}
          onPress={() => onReturning(visit)}
        />
      ))}
    </>
  );
}
