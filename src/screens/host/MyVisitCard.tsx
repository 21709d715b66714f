import { may, type Visit } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { DecisionButtons, LeftButton } from '../../components/decisions';
import { Text } from '../../components/text';
import { VisitCard } from '../../components/visits';
import { useUser } from '../../hooks/session';
import { useNow } from '../../hooks/time';
import { dotted } from '../../utils/dotted';

interface MyVisitCardProps {
  visit: Visit;
  selected: boolean;
  onPress: () => void;
}

export function MyVisitCard({ visit, ...card }: MyVisitCardProps) {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const { host } = visit;

  return (
    <VisitCard
      visit={visit}
      subtitle={
        dotted(visit.visitor?.company, visit.purpose) || visit.location.name
      }
      {...card}
    >
      {may(user, 'decide', visit, now) ? (
        <>
          {host.id !== user.id && (
            <Text variant="caption" color="warning">
              {t(
                host.active
                  ? 'host.myVisits.escalated'
                  : 'host.myVisits.hostInactive',
                { host: host.full_name },
              )}
            </Text>
          )}
          <DecisionButtons visit={visit} />
        </>
      ) : (
        may(user, 'confirm_left', visit, now) && <LeftButton visit={visit} />
      )}
    </VisitCard>
  );
}
