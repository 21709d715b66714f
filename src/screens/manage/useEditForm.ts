import type { FormikValues } from 'formik';
import { useState } from 'react';
import type { GenericSchema } from 'valibot';
import { useSchemaForm } from '../../hooks/forms';

/** `edited` is only what the user changed, so that a save can't undo another administrator's. */
export type SubmitEdit<Output> = (
  whole: Output,
  edited: Partial<Output>,
) => Promise<unknown>;

export function useEditForm<Values extends FormikValues, Output extends object>(
  schema: GenericSchema<unknown, Output>,
  startingValues: Values,
  onSubmit: SubmitEdit<Output>,
) {
  const [initialValues] = useState(startingValues);
  return useSchemaForm({
    schema,
    initialValues,
    onSubmit(whole, typed) {
      const edited = Object.entries(whole).filter(
        ([key]) => String(typed[key]) !== String(initialValues[key]),
      );
      return onSubmit(whole, Object.fromEntries(edited) as Partial<Output>);
    },
  });
}
