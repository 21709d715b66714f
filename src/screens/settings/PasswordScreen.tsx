import { endpoints } from '@anteroom/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/accounts';
import { FormScreen } from '../../components/frames';
import { TextField } from '../../components/inputs';
import { Text } from '../../components/text';
import { useAction } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { useLeaveWith } from '../../hooks/toast';

export function PasswordScreen() {
  const { t } = useTranslation();
  const leaveWith = useLeaveWith();
  const change = useAction('changePassword', {
    refresh: false,
    onSuccess: () => leaveWith(t('settings.password.saved')),
  });
  const form = useSchemaForm({
    schema: endpoints.changePassword.body,
    initialValues: { password: '', new_password: '' },
    onSubmit: body => change.mutateAsync({ body }),
  });

  return (
    <FormScreen
      title={t('settings.password.title')}
      form={form}
      submitLabel={t('common.save')}
    >
      <Text color="muted">{t('settings.password.message')}</Text>
      <TextField
        {...form.field(
          'password',
          t('settings.password.current'),
          'new_password',
        )}
        kind="password"
        icon={Lock}
        autoComplete="current-password"
      />
      <NewPasswordField
        {...form.field('new_password', t('auth.fields.newPassword'))}
      />
    </FormScreen>
  );
}
