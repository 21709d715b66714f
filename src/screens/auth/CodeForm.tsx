import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { CodeBoxes, NewPasswordField } from '../../components/accounts';
import { Button } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { TextField } from '../../components/inputs';
import { useCodeForm, type CodeFormName } from '../../hooks/accounts';
import type { CodeLink } from '../../types/routes/auth';
import { EmailField } from './EmailField';
import { KeepSignedInBox } from './KeepSignedInBox';
import { ResendLink } from './ResendLink';

// Only an administrator can send an invitation again.
const RESENT_BY = {
  confirmSignUp: 'signUp',
  resetPassword: 'forgotPassword',
  acceptInvitation: undefined,
} as const;

interface CodeFormProps {
  name: CodeFormName;
  link: CodeLink;
  submitLabel: string;
}

export function CodeForm({ name, link, submitLabel }: CodeFormProps) {
  const { t } = useTranslation();
  const form = useCodeForm(name, link);
  const asksName = name === 'confirmSignUp';
  const isFilledIn = !!link?.email && !!link.code;
  const request = RESENT_BY[name];

  return (
    <>
      <EmailField
        {...form.field('email', t('auth.fields.email'), 'code')}
        autoFocus={!link?.email}
      />
      <CodeBoxes
        {...form.field(
          'code',
          t('auth.fields.code'),
          asksName ? 'full_name' : 'password',
        )}
        autoFocus={!!link?.email && !isFilledIn}
      />
      {asksName && (
        <TextField
          {...form.field('full_name', t('auth.fields.fullName'), 'password')}
          kind="name"
          icon={UserIcon}
          autoComplete="name"
          autoFocus={isFilledIn}
        />
      )}
      <NewPasswordField
        {...form.field(
          'password',
          t(
            name === 'resetPassword'
              ? 'auth.fields.newPassword'
              : 'auth.fields.choosePassword',
          ),
        )}
        autoFocus={isFilledIn && !asksName}
      />
      <KeepSignedInBox form={form} />
      <Notice tone="danger" message={form.failure} />
      <Button
        label={submitLabel}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {request && !form.problems.email && (
        <ResendLink
          request={request}
          email={form.values.email}
          onSent={() => form.setValue('code', '')}
        />
      )}
    </>
  );
}
