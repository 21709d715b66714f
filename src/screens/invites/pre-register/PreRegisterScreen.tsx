import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { useEndpoint } from '../../../hooks/api';
import { useLocations, useUser } from '../../../hooks/session';
import type { ScreenProps } from '../../../types/routes';
import { InviteForm } from './InviteForm';

export function PreRegisterScreen({ route }: ScreenProps<'PreRegister'>) {
  const { t } = useTranslation();
  const user = useUser();
  const { open, query } = useLocations();
  const id = route.params?.fromVisitId ?? '';
  const earlier = useEndpoint(
    'getVisit',
    { params: { id } },
    { enabled: !!id },
  );
  const awaitsEarlier = !!id && !earlier.data;
  const location =
    open.find(each => each.id === earlier.data?.location_id) ??
    open.find(each => user.location_ids.includes(each.id)) ??
    open[0];
  const header = <InnerHeader title={t('common.mainActions.PreRegister')} />;

  if (location && !awaitsEarlier) {
    return (
      <InviteForm
        key={id}
        header={header}
        firstLocation={location}
        earlier={earlier.data}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryState<unknown> query={awaitsEarlier ? earlier : query}>
        {() => (
          <EmptyState
            icon={MapPinOff}
            title={t('invites.form.noLocation')}
            message={t('invites.form.noLocationHelp')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
