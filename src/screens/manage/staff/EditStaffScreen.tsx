import { useTranslation } from 'react-i18next';
import { WhenLoaded } from '../../../components/frames';
import { useAction, useEndpoint } from '../../../hooks/api';
import { useLeaveWith } from '../../../hooks/toast';
import type { ScreenProps } from '../../../types/routes';
import { StaffForm } from './StaffForm';

export function EditStaffScreen({
  route: { params },
}: ScreenProps<'EditStaff'>) {
  const { t } = useTranslation();
  const leaveWith = useLeaveWith();
  const query = useEndpoint('getStaffMember', { params });
  const update = useAction('updateStaff', {
    onSuccess({ email, active, invited_at }, { body }) {
      const isInvitedAgain = body.email && active && invited_at;
      leaveWith(
        isInvitedAgain
          ? t('manage.staff.invited', { email })
          : t('manage.saved'),
      );
    },
  });
  const title = t('manage.member.edit');

  return (
    <WhenLoaded title={title} query={query}>
      {person => (
        <StaffForm
          title={title}
          submitLabel={t('common.save')}
          initialValues={{ ...person, phone: person.phone ?? '' }}
          onSubmit={(_whole, body) => update.mutateAsync({ params, body })}
        />
      )}
    </WhenLoaded>
  );
}
