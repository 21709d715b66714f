import type { ReactNode } from 'react';
import { Button } from '../buttons';
import { Notice } from '../feedback';
import { InnerHeader } from '../headers';
import { Screen } from '../layout';
import { UnsavedGuard } from '../sheets';
import type { SchemaForm } from '../../hooks/forms';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  form: Pick<
    SchemaForm<object>,
    'dirty' | 'failure' | 'isSubmitting' | 'isSubmittingNow' | 'submit'
  >;
  children: ReactNode;
}

/** A screen that is one form: its button stays at the foot, and leaving it unsaved asks first. */
export function FormScreen({
  title,
  submitLabel,
  form,
  children,
}: FormScreenProps) {
  return (
    <Screen
      header={<InnerHeader title={title} />}
      footer={
        <>
          <Notice tone="danger" message={form.failure} />
          <Button
            label={submitLabel}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <UnsavedGuard
        when={form.dirty && !form.isSubmitting}
        unless={form.isSubmittingNow}
      />
    </Screen>
  );
}
