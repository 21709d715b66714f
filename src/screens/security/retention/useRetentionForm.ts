import {
  check,
  endpoints,
  retentionDaysSchema,
  type Location,
} from '@anteroom/contract';
import { useAction, useEndpoint } from '../../../hooks/api';
import { useSchemaForm } from '../../../hooks/forms';
import { useDebounced } from '../../../hooks/time';

export function useRetentionForm(location: Location, onSaved: () => void) {
  const params = { id: location.id };
  const save = useAction('setRetention', { onSuccess: onSaved });
  const form = useSchemaForm({
    schema: endpoints.setRetention.body,
    initialValues: { days: location.retention_days?.toString() ?? null },
    onSubmit: body => save.mutateAsync({ params, body }),
  });

  const days = check(retentionDaysSchema, form.values.days).value ?? 0;
  const isSettled = useDebounced(days) === days;
  const preview = useEndpoint(
    'previewRetention',
    { params, query: { days } },
    {
      enabled: days > 0 && isSettled,
      live: false,
      persist: false,
      staleTime: 0,
    },
  );

  // Nothing is saved until the screen has said what it will remove.
  const isUncounted = days > 0 && !preview.data;
  return {
    form,
    preview: days > 0 ? preview : undefined,
    isUncounted,
    submit: () => void (isUncounted || form.submit()),
  };
}
