import { check, type Problems } from '@anteroom/contract';
import { getIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type * as v from 'valibot';
import { wordProblem } from '../../i18n';
import { ApiError, errorText } from '../../services/api';

export type Focusable = Pick<TextInput, 'focus'>;

const MOVES_ON = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

interface SchemaFormOptions<Values, Schema extends v.GenericSchema> {
  schema: Schema;
  initialValues: Values;
  /** Rules beyond the schema, such as those of a location's own form. */
  validate?(values: Values): Problems | undefined;
  /** If it rejects, what was typed stays and the failure is shown. */
  onSubmit(output: v.InferOutput<Schema>, values: Values): unknown;
}

interface Refusal<Values> {
  error: unknown;
  sent: Values;
}

export type SchemaForm<Values extends FormikValues> = ReturnType<
  typeof useSchemaForm<Values, v.GenericSchema>
>;

/** A formik form under the same schema that the server applies. Fields go by dotted path. */
export function useSchemaForm<
  Values extends FormikValues,
  Schema extends v.GenericSchema,
>({
  schema,
  initialValues,
  validate,
  onSubmit,
}: SchemaFormOptions<Values, Schema>) {
  const [refusal, setRefusal] = useState<Refusal<Values>>();
  // Enter pressed twice submits twice before `isSubmitting` has been drawn.
  const submitting = useRef(false);
  const [inputs] = useState(() => new Map<string, Focusable | null>());

  const problemsOf = (values: Values): Problems => ({
    ...check(schema, values).problems,
    ...validate?.(values),
  });

  const formik = useFormik<Values>({
    initialValues,
    // Problems are worked out while drawing, so they never lag a keystroke behind.
    validateOnChange: false,
    validateOnBlur: false,
    validate: values => problemsOf(values) as FormikErrors<Values>,
    async onSubmit(values) {
      try {
        await onSubmit(check(schema, values).value, values);
      } catch (error) {
        setRefusal({ error, sent: values });
      }
    },
  });

  const problems = problemsOf(formik.values);
  const refusedFields =
    refusal?.error instanceof ApiError ? (refusal.error.fields ?? {}) : {};

  function problemAt(path: string) {
    const value: unknown = getIn(formik.values, path);
    // Passing through an empty field is no mistake until the form is sent.
    const isDue =
      formik.submitCount > 0 || (value && getIn(formik.touched, path));
    if (isDue && problems[path]) return problems[path];
    return getIn(refusal?.sent, path) === value
      ? refusedFields[path]
      : undefined;
  }

  function errorAt(path: string, label?: string) {
    const problem = problemAt(path);
    return problem && wordProblem(problem, label);
  }

  function setValue(path: string, value: unknown) {
    void formik.setFieldValue(path, value);
  }

  const refAt = (path: string) => (input: Focusable | null) =>
    void inputs.set(path, input);

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    setRefusal(undefined);
    // Focus also scrolls the first mistake into view.
    [...inputs].find(([path, input]) => input && problems[path])?.[1]?.focus();
    await formik.submitForm().finally(() => {
      submitting.current = false;
    });
  }

  const refusedPaths = Object.keys(refusedFields);
  const isShownBesideFields =
    refusedPaths.length > 0 &&
    refusedPaths.every(path => typeof getIn(formik.values, path) === 'string');

  return {
    values: formik.values,
    dirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    /** Unlike `isSubmitting`, true before the next drawing too. */
    isSubmittingNow: () => submitting.current,
    submitCount: formik.submitCount,
    /** Every problem there is now, shown yet or not. */
    problems,
    /** Why the last submit failed, unless its fields say so. */
    failure:
      refusal && !isShownBesideFields ? errorText(refusal.error) : undefined,
    errorAt,
    /** For an input that `field` does not fit, so that a failed submit can focus it. */
    refAt,
    setValue,
    setValues: formik.setValues,

    submit,

    /** The props of a text input. Enter moves on to the field at `nextPath`, or else submits. */
    field: (path: string, label: string, nextPath?: string) => ({
      label,
      value: String(getIn(formik.values, path) ?? ''),
      error: errorAt(path, label),
      onChangeText: (text: string) => setValue(path, text),
      onBlur: () => void formik.setFieldTouched(path),
      ref: refAt(path),
      onSubmitEditing: nextPath ? () => inputs.get(nextPath)?.focus() : submit,
      ...(nextPath && MOVES_ON),
    }),

    /** Starts again from `values`, which then count as unchanged. */
    reset(values: Values = initialValues) {
      setRefusal(undefined);
      formik.resetForm({ values });
    },
  };
}
