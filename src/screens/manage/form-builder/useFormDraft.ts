import type { FormField } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useEndpoint } from '../../../hooks/api';
import { useServices } from '../../../hooks/services';
import { useToast } from '../../../hooks/toast';
import { errorText } from '../../../services/api';
import { endpointKey } from '../../../services/queries';
import {
  copiedOver,
  isSameForm,
  toDesign,
  type DraftField,
} from './draft-fields';

const NO_FIELDS: FormField[] = [];

/** A location's form, with the changes that are not saved yet. */
export function useFormDraft(locationId: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const { queries } = useServices();
  const params = { id: locationId };
  const query = useEndpoint('getForm', { params }, { live: false });
  const saved = query.data?.items ?? NO_FIELDS;
  const [draft, setDraft] = useState<{
    from: FormField[];
    fields: DraftField[];
  }>();
  const fields: DraftField[] = draft?.fields ?? saved;

  function setFields(next: DraftField[]) {
    setDraft(
      isSameForm(next, saved)
        ? undefined
        : { from: draft?.from ?? saved, fields: next },
    );
  }

  const saving = useAction('saveForm', {
    onSuccess(form) {
      queries.client.setQueryData(endpointKey('getForm', { params }), form);
      setDraft(undefined);
      toast(t('manage.form.saved'));
    },
  });
  const copying = useAction('getForm', {
    refresh: false,
    onSuccess(source) {
      setFields(copiedOver(saved, source.items));
      toast(t('manage.form.copied'), { onUndo: () => setDraft(draft) });
    },
    onError: error => toast(errorText(error), { tone: 'danger' }),
  });

  const isDirty = !isSameForm(fields, saved);
  return {
    query,
    fields,
    setFields,
    isDirty,
    /** Someone else saved this form after these changes began. */
    isOvertaken: isDirty && !!draft && !isSameForm(draft.from, saved),
    isSaving: saving.isPending,
    failure: isDirty && saving.error ? errorText(saving.error) : undefined,
    save: () =>
      saving.mutate({ params, body: { items: fields.map(toDesign) } }),
    discard: () => setDraft(undefined),
    copyFrom: (id: string) => copying.mutate({ params: { id } }),
  };
}
