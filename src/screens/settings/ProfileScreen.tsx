import { endpoints } from '@anteroom/contract';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/frames';
import { TextField } from '../../components/inputs';
import { useAction } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { useServices } from '../../hooks/services';
import { useUser } from '../../hooks/session';
import { useLeaveWith } from '../../hooks/toast';

export function ProfileScreen() {
  const { t } = useTranslation();
  const leaveWith = useLeaveWith();
  const user = useUser();
  const { session } = useServices();
  const save = useAction('updateMe');
  const form = useSchemaForm({
    schema: endpoints.updateMe.body,
    initialValues: { full_name: user.full_name, phone: user.phone ?? '' },
    async onSubmit(body) {
      session.updateProfile(await save.mutateAsync({ body }));
      leaveWith(t('settings.profile.saved'));
    },
  });

  return (
    <FormScreen
      title={t('settings.profile.title')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        {...form.field('full_name', t('auth.fields.fullName'), 'phone')}
        required
        kind="name"
        icon={UserIcon}
        autoComplete="name"
      />
      <TextField
        {...form.field('phone', t('settings.profile.phone'))}
        kind="phone"
        icon={Phone}
        autoComplete="tel"
        help={t('settings.profile.phoneHelp')}
      />
      <TextField
        readOnly
        label={t('auth.fields.email')}
        icon={Mail}
        value={user.email}
        help={t('settings.profile.emailHelp')}
      />
    </FormScreen>
  );
}
