import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { IconRow } from '../cards';
import { ConfirmDialog } from './ConfirmDialog';
import { errorText } from '../../services/api';

interface ConfirmedRowProps {
  icon: LucideIcon;
  label: string;
  question: string;
  consequence: string;
  confirmLabel: string;
  action: { isPending: boolean; error: Error | null; reset(): void };
  onConfirm: () => void;
}

/** A row that removes something for good, after asking. */
export function ConfirmedRow({
  icon,
  label,
  question,
  consequence,
  action,
  ...dialog
}: ConfirmedRowProps) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconRow
        icon={icon}
        label={label}
        color="danger"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        {...dialog}
        danger
        visible={isAsking}
        title={question}
        message={consequence}
        busy={action.isPending}
        error={action.error ? errorText(action.error) : undefined}
        onCancel={() => {
          setIsAsking(false);
          action.reset();
        }}
      />
    </>
  );
}
