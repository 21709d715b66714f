import { checkEntry, type FormField, type Problems } from '@anteroom/contract';
import * as v from 'valibot';
import { useSchemaForm } from '../../hooks/forms';
import { entryFor, type EntryValues } from './entry-values';

interface EntryFormOptions<Values> {
  fields: FormField[];
  initialValues: Values;
  /** Rules for what the screen asks beside the location's fields. */
  validate?(values: Values): Problems | undefined;
  onSubmit(values: Values): unknown;
}

/** A form under a location's own fields, checked as the server will check it. */
export function useEntryForm<Values extends EntryValues>({
  fields,
  initialValues,
  validate,
  onSubmit,
}: EntryFormOptions<Values>) {
  function problemsOf(values: Values) {
    const { visitor, answers } = entryFor(fields, values);
    // Every entry has a name, also when only other fields are being asked.
    const { full_name } = values.visitor;
    return checkEntry(fields, { visitor: { ...visitor, full_name }, answers })
      .problems;
  }

  const form = useSchemaForm({
    schema: v.unknown(),
    initialValues,
    validate: values => ({
      ...problemsOf(values),
      ...validate?.(values),
    }),
    onSubmit: (_, values) => onSubmit(values),
  });
  return { ...form, fields };
}

export type EntryForm = Omit<
  ReturnType<typeof useEntryForm<EntryValues>>,
  'setValues' | 'reset'
>;
