import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/api';
import { useLeaveWith } from '../../../hooks/toast';
import { LocationForm } from './LocationForm';

export function NewLocationScreen() {
  const { t } = useTranslation();
  const leaveWith = useLeaveWith();
  const create = useAction('createLocation', {
    onSuccess: ({ name }) => leaveWith(t('manage.locations.added', { name })),
  });
  return (
    <LocationForm
      title={t('manage.locations.add')}
      onSubmit={body => create.mutateAsync({ body })}
    />
  );
}
