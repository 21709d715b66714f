import {
  check,
  endpoints,
  missingFields,
  type FormField,
  type VisitDetail,
} from '@anteroom/contract';
import { useState } from 'react';
import {
  entryFor,
  useEntryForm,
  valueOf,
} from '../../../components/visitor-form';
import { useAction } from '../../../hooks/api';

export interface DetailsOptions {
  visit: VisitDetail;
  fields: FormField[];
  onlyMissing: boolean;
}

const valuesOf = ({ visitor, answers, fields, purpose }: VisitDetail) => ({
  visitor: {
    full_name: visitor?.full_name ?? '',
    company: visitor?.company ?? '',
    email: visitor?.email ?? '',
    phone: visitor?.phone ?? '',
    // Only its last four characters are known here; left empty, it stays.
    id_number: '',
  },
  answers,
  signedTexts: Object.fromEntries(fields.map(({ id, text }) => [id, text])),
  purpose,
});

function fieldsToAsk({ visit, fields, onlyMissing }: DetailsOptions) {
  const missing = missingFields(fields, {
    visitor: visit.visitor ?? {},
    answers: visit.answers,
  });
  if (onlyMissing) {
    return missing;
  }
  // An invited guest's address is changed on the invitation, which then gets a new code.
  const correctable = fields.filter(
    field => visit.status !== 'invited' || field.ocr_key !== 'email',
  );
  // A correction must not be held up by what the visit never had, or by an
  // option that the form has since withdrawn.
  return correctable.map(field => {
    const given = valueOf(field, valuesOf(visit));
    return {
      ...field,
      required: field.required && !!given,
      options:
        field.type === 'select' && given
          ? [...new Set([...field.options, String(given)])]
          : field.options,
    };
  });
}

/** Sends only what was changed, so that two people's corrections both hold. */
export function useDetailsForm(options: DetailsOptions, onSaved: () => void) {
  const correct = useAction('correctVisit');
  const [visit] = useState(options.visit);
  const initialValues = valuesOf(visit);
  const fields = fieldsToAsk({ ...options, visit });

  function bodyOf(values: typeof initialValues) {
    const changed = fields.filter(
      field =>
        JSON.stringify(valueOf(field, values)) !==
        JSON.stringify(valueOf(field, initialValues)),
    );
    return {
      ...entryFor(changed, values),
      purpose: values.purpose === visit.purpose ? undefined : values.purpose,
    };
  }

  return useEntryForm({
    fields,
    initialValues,
    validate: values =>
      check(endpoints.correctVisit.body, bodyOf(values)).problems,
    async onSubmit(values) {
      await correct.mutateAsync({
        params: { id: visit.id },
        body: bodyOf(values),
      });
      onSaved();
    },
  });
}
