import { useTranslation } from 'react-i18next';
import { WhenLoaded } from '../../../components/frames';
import { useAction } from '../../../hooks/api';
import { useDeskLocation } from '../../../hooks/session';
import { useLeaveWith } from '../../../hooks/toast';
import { StaffForm } from './StaffForm';

export function InviteStaffScreen() {
  const { t } = useTranslation();
  const leaveWith = useLeaveWith();
  const { location, query } = useDeskLocation();
  const invite = useAction('inviteStaff', {
    onSuccess: ({ email }) => leaveWith(t('manage.staff.invited', { email })),
  });
  const title = t('manage.staff.invite');

  return (
    <WhenLoaded title={title} query={query}>
      {() => (
        <StaffForm
          title={title}
          submitLabel={t('manage.staff.send')}
          initialValues={{
            full_name: '',
            email: '',
            phone: '',
            role: 'host',
            location_ids: location ? [location.id] : [],
            fire_warden: false,
          }}
          onSubmit={body => invite.mutateAsync({ body })}
        />
      )}
    </WhenLoaded>
  );
}
