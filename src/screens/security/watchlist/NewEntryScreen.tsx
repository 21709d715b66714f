import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/api';
import { useLeaveWith } from '../../../hooks/toast';
import { ListingForm } from './ListingForm';

export function NewEntryScreen() {
  const { t } = useTranslation();
  const leaveWith = useLeaveWith();
  const add = useAction('addToWatchlist', {
    onSuccess: () => leaveWith(t('security.entry.saved')),
  });
  return (
    <ListingForm
      title={t('security.watchlist.add')}
      onSubmit={body => add.mutateAsync({ body })}
    />
  );
}
