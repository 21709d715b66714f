import { pathOfField, type FormField } from '@anteroom/contract';
import { Fragment, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { space } from '../../themes';
import type { EntryForm } from './useEntryForm';
import { isTyped, VisitorField } from './VisitorField';

interface EnterKey {
  enterKeyHint: 'next' | 'done';
  onSubmitEditing: () => void;
}

interface VisitorFormProps {
  form: EntryForm;
  autoFocus?: boolean;
  hintFor?: (field: FormField) => string | undefined;
  afterName?: ReactNode;
  /** What the screen itself asks, drawn after the visitor's own details. */
  renderAfterDetails?: (enterKey: EnterKey) => ReactNode;
  /** The input in `renderAfterDetails` at which Next stops. */
  afterDetailsInput?: RefObject<TextInput | null>;
}

export function VisitorForm({
  form,
  autoFocus,
  hintFor,
  afterName,
  renderAfterDetails,
  afterDetailsInput,
}: VisitorFormProps) {
  const { fields } = form;
  const inputs = useRef<Record<string, TextInput | null>>({});
  const lastDetail = fields.filter(field => field.ocr_key !== 'none').pop();

  function enterKeyAfter(
    field: FormField,
    stop?: RefObject<TextInput | null>,
  ): EnterKey {
    const next = fields.slice(fields.indexOf(field) + 1).find(isTyped);
    return {
      enterKeyHint: stop || next ? 'next' : 'done',
      onSubmitEditing() {
        const input = stop?.current ?? (next && inputs.current[next.id]);
        return input ? input.focus() : form.submit();
      },
    };
  }

  // Siblings under their own keys, so that a change to the form moves the
  // screen's inputs along and does not empty them.
  const rows = fields.flatMap(field => [
    <VisitorField
      key={field.id}
      field={field}
      form={form}
      input={{
        ...enterKeyAfter(
          field,
          field === lastDetail ? afterDetailsInput : undefined,
        ),
        blurOnSubmit: false,
        hint: hintFor?.(field),
        autoFocus: autoFocus && field.ocr_key === 'full_name',
        ref(input) {
          inputs.current[field.id] = input;
          form.refAt(pathOfField(field))(input);
        },
      }}
    />,
    field.ocr_key === 'full_name' && (
      <Fragment key="afterName">{afterName}</Fragment>
    ),
    field === lastDetail && (
      <Fragment key="afterDetails">
        {renderAfterDetails?.(enterKeyAfter(field))}
      </Fragment>
    ),
  ]);

  return <View style={styles.form}>{rows}</View>;
}

const styles = StyleSheet.create({
  form: { gap: space.md },
});
