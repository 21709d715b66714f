import { endpoints } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { useCodeRequest, type CodeRequestName } from '../../hooks/accounts';
import { useSchemaForm } from '../../hooks/forms';
import { EmailField } from './EmailField';

interface CodeRequestFormProps {
  request: CodeRequestName;
  initialEmail?: string;
  onSent: (email: string) => void;
}

export function CodeRequestForm({
  request,
  initialEmail = '',
  onSent,
}: CodeRequestFormProps) {
  const { t } = useTranslation();
  const requestCode = useCodeRequest(request);
  const form = useSchemaForm({
    schema: endpoints[request].body,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode(email);
      onSent(email);
    },
  });

  return (
    <>
      <EmailField
        {...form.field('email', t('auth.fields.email'))}
        autoFocus
        enterKeyHint="send"
      />
      <Notice tone="danger" message={form.failure} />
      <Button
        label={t('auth.code.send')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
