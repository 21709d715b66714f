import type { StaffMember } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '../../../components/cards';
import { dotted } from '../../../utils/dotted';
import { stateTones } from './state-tones';

interface StaffCardProps {
  person: StaffMember;
  selected: boolean;
  onPress: () => void;
}

export function StaffCard({ person, selected, onPress }: StaffCardProps) {
  const { t } = useTranslation();
  return (
    <StatusCard
      tone={stateTones[person.state]}
      title={person.full_name}
      subtitle={dotted(t(`common.roles.${person.role}`), person.email)}
      tags={
        person.state === 'joined'
          ? []
          : [
              {
                label: t(`manage.states.${person.state}`),
                tone: stateTones[person.state],
              },
            ]
      }
      note={person.fire_warden ? t('manage.member.fireWarden') : undefined}
      selected={selected}
      onPress={onPress}
    />
  );
}
