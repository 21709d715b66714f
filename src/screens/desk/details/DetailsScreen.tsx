import { may } from '@anteroom/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { askedFields } from '../../../components/visitor-form';
import { useLocationForm, useWatchedVisit } from '../../../hooks/desk';
import { useUser } from '../../../hooks/session';
import type { ScreenProps } from '../../../types/routes';
import { DetailsForm } from './DetailsForm';

/** Takes a visit's missing details, or corrects any of them. */
export function DetailsScreen({
  route,
}: Pick<ScreenProps<'MissingDetails' | 'CorrectVisit'>, 'route'>) {
  const { t } = useTranslation();
  const user = useUser();
  const visit = useWatchedVisit(route.params.id);
  const form = useLocationForm(visit.data?.location_id);
  const header = <InnerHeader title={t(`desk.details.${route.name}`)} />;
  // The form starts from the visit once, so a cached copy is not good enough.
  const fresh =
    visit.isFetchedAfterMount && form.isFetchedAfterMount
      ? visit.data
      : undefined;

  if (fresh && form.data && may(user, 'correct', fresh, new Date())) {
    return (
      <DetailsForm
        key={fresh.id}
        header={header}
        visit={fresh}
        fields={askedFields(form.data.items)}
        onlyMissing={route.name === 'MissingDetails'}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryState
        query={{ ...(visit.data ? form : visit), data: fresh && form.data }}
      >
        {() => (
          <EmptyState
            icon={Lock}
            title={t('desk.details.closed')}
            message={t('desk.details.closedHelp')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
