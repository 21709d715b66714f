import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback';
import { QueryState } from '../queries';
import { useLocations, useUser } from '../../hooks/session';

/** In place of a desk screen while the user has no location to run. */
export function NoDesk() {
  const { t } = useTranslation();
  const { query } = useLocations();
  const isAdmin = useUser().role === 'admin';
  return (
    <QueryState query={query}>
      {() => (
        <EmptyState
          icon={MapPinOff}
          title={t('desk.none.title')}
          message={t(isAdmin ? 'desk.none.admin' : 'desk.none.receptionist')}
        />
      )}
    </QueryState>
  );
}
