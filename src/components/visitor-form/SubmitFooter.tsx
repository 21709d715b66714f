import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { Notice } from '../feedback';
import { Text } from '../text';
import type { EntryForm } from './useEntryForm';

interface SubmitFooterProps {
  form: Pick<
    EntryForm,
    'submitCount' | 'problems' | 'failure' | 'isSubmitting' | 'submit'
  >;
  label: string;
  disabled?: boolean;
}

/** Says why nothing was sent, as the field at fault may be scrolled out of view. */
export function SubmitFooter({ form, label, disabled }: SubmitFooterProps) {
  const { t } = useTranslation();
  const count = form.submitCount > 0 ? Object.keys(form.problems).length : 0;
  return (
    <>
      <Notice tone="danger" message={!disabled && form.failure} />
      {count > 0 && (
        <Text variant="caption" color="danger" centered>
          {t('desk.form.toFix', { count })}
        </Text>
      )}
      <Button
        label={label}
        busy={form.isSubmitting}
        disabled={disabled}
        onPress={form.submit}
      />
    </>
  );
}
