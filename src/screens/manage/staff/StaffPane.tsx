import { useTranslation } from 'react-i18next';
import { DetailRows, StatusTag } from '../../../components/cards';
import { Portrait } from '../../../components/identity';
import { QueryState } from '../../../components/queries';
import { useEndpoint } from '../../../hooks/api';
import { useLocationNames } from '../../../hooks/staff';
import { dotted } from '../../../utils/dotted';
import { StaffActions } from './StaffActions';
import { stateTones } from './state-tones';

interface StaffPaneProps {
  id: string;
  onWithdrawn: () => void;
}

/** One person and what can be done about them: a screen on a phone, the list's side when wide. */
export function StaffPane({ id, onWithdrawn }: StaffPaneProps) {
  const { t } = useTranslation();
  const namesOf = useLocationNames();
  const query = useEndpoint('getStaffMember', { params: { id } });

  return (
    <QueryState query={query}>
      {person => (
        <>
          <Portrait
            name={person.full_name}
            ring={stateTones[person.state]}
            detail={dotted(
              t(`common.roles.${person.role}`),
              person.fire_warden ? t('manage.member.fireWarden') : undefined,
            )}
          >
            <StatusTag
              label={t(`manage.states.${person.state}`)}
              tone={stateTones[person.state]}
            />
          </Portrait>
          <DetailRows
            rows={[
              { label: t('manage.member.email'), value: person.email },
              {
                label: t('manage.member.phone'),
                value: person.phone ?? t('manage.member.none'),
              },
              {
                label: t('manage.locations.title'),
                value: namesOf(person.location_ids) || t('manage.member.none'),
              },
              {
                label: t('manage.member.openVisits'),
                value: String(person.open_visits),
              },
            ]}
          />
          <StaffActions person={person} onWithdrawn={onWithdrawn} />
        </>
      )}
    </QueryState>
  );
}
