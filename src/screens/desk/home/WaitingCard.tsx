import { needsCallToHost, type Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons';
import { useVisitWords, VisitCard } from '../../../components/visits';
import { useNow } from '../../../hooks/time';
import { useCallHost } from '../waiting/useCallHost';

interface WaitingCardProps {
  visit: Visit;
}

export function WaitingCard({ visit }: WaitingCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const words = useVisitWords();
  const now = useNow(5_000);
  const { call, dialog } = useCallHost(visit.host);
  const name = visit.host.full_name;
  const shouldCall = needsCallToHost(visit, now);
  return (
    <>
      <VisitCard
        visit={visit}
        subtitle={
          visit.held
            ? t('desk.waiting.toSee', { name })
            : t('desk.waiting.for', { name })
        }
        tags={[
          shouldCall
            ? { label: t('desk.call.title'), tone: 'warning' }
            : words.tag(visit, now),
        ]}
        note={words.time(visit, now)}
        trailing={
          shouldCall && (
            <IconButton
              icon={Phone}
              color="warning"
              label={t('desk.call.named', { name })}
              onPress={call}
            />
          )
        }
        onPress={() => navigate('Waiting', { id: visit.id })}
      />
      {dialog}
    </>
  );
}
