import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '../buttons';
import { Notice } from '../feedback';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  form: { submit(): void; isSubmitting?: boolean; failure?: string | null };
  submitLabel: string;
  danger?: boolean;
  disabled?: boolean;
  /** Closing asks first. */
  unsaved?: boolean;
  secondary?: { label: string; onPress: () => void; busy?: boolean };
  /** What the button will do, kept in view above it. */
  consequence?: ReactNode;
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that ends in a button. A failure shows above the button, where it can't scroll out of view. */
export function FormSheet({
  form,
  submitLabel,
  danger,
  disabled,
  unsaved,
  secondary,
  consequence,
  onClose,
  children,
  ...sheet
}: FormSheetProps) {
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <Sheet
      {...sheet}
      visible
      onClose={unsaved ? () => setIsLeaving(true) : onClose}
      footer={
        <>
          {consequence}
          <Notice tone="danger" message={form.failure} />
          <ButtonRow>
            {secondary && <Button variant="outline" {...secondary} />}
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={submitLabel}
              busy={form.isSubmitting}
              disabled={disabled}
              onPress={form.submit}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
      {isLeaving && (
        <DiscardDialog
          onConfirm={onClose}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </Sheet>
  );
}
