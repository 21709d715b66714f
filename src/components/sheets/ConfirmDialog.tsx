import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../buttons';
import { Notice } from '../feedback';
import { Text } from '../text';
import { Sheet } from './Sheet';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  danger,
  busy,
  error,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      centered
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button
            compact
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
          <Button
            compact
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      {!!message && <Text color="muted">{message}</Text>}
      {children}
      <Notice tone="danger" message={error} />
    </Sheet>
  );
}
