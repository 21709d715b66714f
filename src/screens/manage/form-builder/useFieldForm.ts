import {
  OCR_KEYS_BY_TYPE,
  fieldDesignSchema,
  sharesLabel,
  type FieldType,
} from '@anteroom/contract';
import * as v from 'valibot';
import { useSchemaForm } from '../../../hooks/forms';
import type { DraftField } from './draft-fields';

/** The contract's rules for a field, with its options typed one a line. */
const typedFieldSchema = v.pipe(
  v.looseObject({ options: v.string() }),
  v.transform((typed): unknown => ({
    ...typed,
    options:
      typed.type === 'select'
        ? typed.options.split('\n').filter(line => line.trim())
        : [],
    text: typed.type === 'signature-acknowledge' ? typed.text : null,
  })),
  fieldDesignSchema,
);

export function useFieldForm(
  field: DraftField,
  others: DraftField[],
  onDone: (field: DraftField) => void,
) {
  const form = useSchemaForm({
    schema: typedFieldSchema,
    initialValues: {
      ...field,
      options: field.options.join('\n'),
      text: field.text ?? '',
    },
    validate: typed =>
      others.some(other => sharesLabel(other, typed))
        ? { label: 'repeated_label' }
        : undefined,
    onSubmit: design => onDone({ ...field, ...design, id: field.id }),
  });

  const keysFor = (type: FieldType) =>
    OCR_KEYS_BY_TYPE[type].filter(
      key => key === 'none' || !others.some(other => other.ocr_key === key),
    );

  function setType(type: FieldType) {
    const { ocr_key } = form.values;
    void form.setValues({
      ...form.values,
      type,
      ocr_key: keysFor(type).includes(ocr_key) ? ocr_key : 'none',
    });
  }

  // One option's problem is reported at `options.3`, and there is only one box to show it under.
  const optionsPath = Object.keys(form.problems).find(path =>
    path.startsWith('options'),
  );
  return {
    ...form,
    setType,
    freeKeys: keysFor(form.values.type),
    optionsError: optionsPath && form.errorAt(optionsPath),
  };
}
