import { endpoints, type Visit } from '@anteroom/contract';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/inputs';
import { FormSheet } from '../../../components/sheets';
import { Text } from '../../../components/text';
import { useAction } from '../../../hooks/api';
import { useSchemaForm } from '../../../hooks/forms';

interface ReaddressSheetProps {
  visit: Visit;
  onClose: () => void;
}

export function ReaddressSheet({ visit, onClose }: ReaddressSheetProps) {
  const { t } = useTranslation();
  const readdress = useAction('readdressInvite', { onSuccess: onClose });
  const form = useSchemaForm({
    schema: endpoints.readdressInvite.body,
    initialValues: { email: visit.visitor?.email ?? '' },
    onSubmit: body => readdress.mutateAsync({ params: { id: visit.id }, body }),
  });
  return (
    <FormSheet
      title={t('invites.detail.readdress')}
      submitLabel={t('invites.detail.saveAndSend')}
      disabled={!form.dirty}
      unsaved={form.dirty}
      form={form}
      onClose={onClose}
    >
      <Text color="muted">{t('invites.detail.readdressMessage')}</Text>
      <TextField
        kind="email"
        icon={Mail}
        autoFocus
        autoComplete="off"
        {...form.field('email', t('invites.form.email'))}
      />
    </FormSheet>
  );
}
