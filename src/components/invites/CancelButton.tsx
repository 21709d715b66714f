import { useMutation } from '@tanstack/react-query';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../services/api';
import { Button } from '../buttons';
import { Checkbox } from '../inputs';
import { ConfirmDialog } from '../sheets';

interface CancelButtonProps {
  label: string;
  question: string;
  message: string;
  /** Offers to cancel the other dates too. */
  repeats?: boolean;
  onCancel: (everyDate: boolean) => Promise<unknown>;
}

/** Cancels one invitation or a group's, after asking. */
export function CancelButton({
  label,
  question,
  message,
  repeats,
  onCancel,
}: CancelButtonProps) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const [everyDate, setEveryDate] = useState(false);
  const close = () => setAsking(false);
  const cancel = useMutation({ mutationFn: onCancel, onSuccess: close });

  function ask() {
    cancel.reset();
    setEveryDate(false);
    setAsking(true);
  }

  return (
    <>
      <Button
        compact
        variant="outline"
        icon={CircleX}
        label={label}
        onPress={ask}
      />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={question}
        message={message}
        confirmLabel={t('invites.cancel.confirm')}
        cancelLabel={t('invites.cancel.keep')}
        busy={cancel.isPending}
        error={cancel.error ? errorText(cancel.error) : undefined}
        onConfirm={() => cancel.mutate(everyDate)}
        onCancel={close}
      >
        {repeats && (
          <Checkbox
            label={t('groups.repeat.cancelEveryDate')}
            value={everyDate}
            onChange={setEveryDate}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
