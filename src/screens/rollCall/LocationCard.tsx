import { headcount, type RollCall, type Roster } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { StatusCard } from '../../components/cards';
import { Icon } from '../../components/text';
import { useRollCallActions } from '../../hooks/roll-call';
import { useDevice } from '../../hooks/services';

interface LocationCardProps {
  roster: Roster;
  inProgress?: RollCall;
}

export function LocationCard({
  roster: { location, people },
  inProgress,
}: LocationCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { random } = useDevice();
  const actions = useRollCallActions();
  const place = {
    title: location.name,
    leading: <Icon icon={MapPin} color="muted" />,
  };
  const open = (id: string) => navigation.navigate('RollCall', { id });

  function start() {
    const id = random.uuid();
    actions.start(id, location.id);
    open(id);
  }

  return inProgress ? (
    <StatusCard
      {...place}
      tone="danger"
      subtitle={t('rollCall.count', headcount(inProgress.people))}
      tags={[{ label: t('rollCall.start.running'), tone: 'danger' }]}
    >
      <Button
        label={t('rollCall.start.join')}
        onPress={() => open(inProgress.id)}
      />
    </StatusCard>
  ) : (
    <StatusCard
      {...place}
      tone="neutral"
      subtitle={t('rollCall.start.present', { count: people.length })}
    >
      <Button
        variant="danger"
        icon={Siren}
        label={t('rollCall.start.action')}
        accessibilityLabel={t('rollCall.start.actionAt', {
          location: location.name,
        })}
        onPress={start}
      />
    </StatusCard>
  );
}
