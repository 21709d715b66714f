import { useState } from 'react';
import type { Choice } from '../choices';
import { ChoiceSheet } from './ChoiceSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

interface SelectFieldProps<Value> extends Omit<
  PickerFieldProps,
  'value' | 'onPress'
> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  choices,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        value={choices.find(choice => choice.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={open}
        title={field.label}
        choices={choices}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
