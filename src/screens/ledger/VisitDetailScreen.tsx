import { useTranslation } from 'react-i18next';
import { InnerHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import { QueryState } from '../../components/queries';
import { useNextStep, VisitRecord } from '../../components/visit-detail';
import { useEndpoint } from '../../hooks/api';
import type { ScreenProps } from '../../types/routes';

export function VisitDetailScreen({
  route,
  navigation,
}: ScreenProps<'VisitDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useEndpoint('getVisit', { params: { id } });
  const nextStep = useNextStep(query.data);
  return (
    <Screen
      key={id}
      header={<InnerHeader title={t('ledger.visit.title')} />}
      footer={nextStep}
    >
      <QueryState query={query}>
        {visit => <VisitRecord visit={visit} onDeleted={navigation.goBack} />}
      </QueryState>
    </Screen>
  );
}
