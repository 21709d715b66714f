import { endpoints } from '@anteroom/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { TextField } from '../inputs';
import { ConfirmDialog } from '../sheets';

interface RevealSheetProps {
  visitId: string;
  onReveal: (idNumber: string) => void;
  onClose: () => void;
}

export function RevealSheet({ visitId, onReveal, onClose }: RevealSheetProps) {
  const { t } = useTranslation();
  const reveal = useAction('revealIdNumber', { refresh: false });
  const form = useSchemaForm({
    schema: endpoints.revealIdNumber.body,
    initialValues: { password: '' },
    async onSubmit(body) {
      const reply = await reveal.mutateAsync({ params: { id: visitId }, body });
      onReveal(reply.id_number);
      onClose();
    },
  });
  return (
    <ConfirmDialog
      visible
      title={t('ledger.reveal.title')}
      message={t('ledger.reveal.message')}
      confirmLabel={t('ledger.reveal.confirm')}
      busy={form.isSubmitting}
      error={form.failure}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <TextField
        {...form.field('password', t('ledger.reveal.password'))}
        kind="password"
        icon={Lock}
        autoFocus
      />
    </ConfirmDialog>
  );
}
