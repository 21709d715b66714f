import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../../components/feedback';
import { WhenLoaded } from '../../../components/frames';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { ConfirmedRow } from '../../../components/sheets';
import { useAction, useEndpoint } from '../../../hooks/api';
import { useLeaveWith, useToast } from '../../../hooks/toast';
import type { ScreenProps } from '../../../types/routes';
import { ListingForm } from './ListingForm';

export function EditEntryScreen({
  route: { params },
  navigation,
}: ScreenProps<'EditWatchlistEntry'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const leaveWith = useLeaveWith();
  const title = t('security.entry.title');
  const query = useEndpoint(
    'getWatchlistEntry',
    { params },
    { live: false, persist: false, staleTime: 0 },
  );
  const change = useAction('changeWatchlistEntry', {
    onSuccess: () => leaveWith(t('security.entry.saved')),
  });
  const removal = useAction('removeFromWatchlist', {
    onSuccess: () => toast(t('security.entry.removed')),
  });

  // The form goes first, so that it doesn't ask about unsaved changes to what was removed.
  const isRemoved = removal.isSuccess;
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [navigation, isRemoved]);
  if (isRemoved) return null;

  // Saving rewrites the whole entry, so the form must not start from an earlier copy.
  if (query.isFetching && !query.isFetchedAfterMount) {
    return (
      <Screen header={<InnerHeader title={title} />}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <WhenLoaded title={title} query={query}>
      {entry => (
        <ListingForm
          title={title}
          entry={entry}
          onSubmit={body => change.mutateAsync({ params, body })}
        >
          <ConfirmedRow
            icon={Trash}
            label={t('security.entry.remove')}
            question={t('security.entry.removeQuestion', {
              name: entry.full_name,
            })}
            consequence={t('security.entry.removeConsequence')}
            confirmLabel={t('security.entry.removeConfirm')}
            action={removal}
            onConfirm={() => removal.mutate({ params })}
          />
        </ListingForm>
      )}
    </WhenLoaded>
  );
}
