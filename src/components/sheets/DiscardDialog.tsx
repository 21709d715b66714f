import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(answers: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...answers}
      visible
      danger
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
    />
  );
}
