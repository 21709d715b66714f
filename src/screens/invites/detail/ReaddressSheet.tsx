import { endpoints, type Visit } from '@anteroom/contract';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';
import { TextField } from '../../../components/inputs';
import { Sheet } from '../../../components/sheets';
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
    <Sheet
      visible
      title={t('invites.detail.readdress')}
      onClose={onClose}
      footer={
        <Button
          label={t('invites.detail.saveAndSend')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text color="muted">{t('invites.detail.readdressMessage')}</Text>
      <TextField
        kind="email"
        icon={Mail}
        autoFocus
        autoComplete="off"
        {...form.field('email', t('invites.form.email'))}
      />
      <Notice tone="danger" message={form.failure} />
    </Sheet>
  );
}
