import { useTranslation } from 'react-i18next';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { useWatchedVisit } from '../../../hooks/desk';
import type { ScreenProps } from '../../../types/routes';
import { Invitation } from './Invitation';

export function InviteDetailScreen({ route }: ScreenProps<'InviteDetail'>) {
  const { t } = useTranslation();
  const query = useWatchedVisit(route.params.id);
  return (
    <Screen header={<InnerHeader title={t('invites.detail.title')} />}>
      <QueryState query={query}>
        {visit => <Invitation key={visit.id} visit={visit} />}
      </QueryState>
    </Screen>
  );
}
