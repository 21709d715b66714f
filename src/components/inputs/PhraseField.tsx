import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../choices';
import { FieldFrame } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';

const OTHER = -1;

interface PhraseFieldProps extends TextFieldProps {
  phrases: string[];
  value: string;
  onChangeText: (text: string) => void;
}

/** Text that is usually one of a few phrases: a chip for each, and "Other…" to type. */
export function PhraseField({ phrases, ...input }: PhraseFieldProps) {
  const { t } = useTranslation();
  const [choseOther, setChoseOther] = useState(false);
  const { label, required, value, error, onChangeText } = input;
  const phrase = value ? phrases.indexOf(value) : undefined;
  const isTyped = choseOther || phrase === OTHER;

  return (
    <FieldFrame
      label={label}
      required={required}
      error={isTyped ? undefined : error}
    >
      <ChipGroup
        label={label}
        value={isTyped ? OTHER : phrase}
        choices={[
          ...phrases.map((text, index) => ({ value: index, label: text })),
          { value: OTHER, label: t('common.other') },
        ]}
        onChange={index => {
          setChoseOther(index === OTHER);
          onChangeText(phrases[index] ?? (isTyped ? value : ''));
        }}
      />
      {isTyped && (
        <TextField
          hideLabel
          autoComplete="off"
          autoFocus={choseOther}
          {...input}
          // Emptying the box, or typing a phrase into it, must not take it away.
          onFocus={() => setChoseOther(true)}
        />
      )}
    </FieldFrame>
  );
}
