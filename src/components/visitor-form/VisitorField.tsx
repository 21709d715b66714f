import { pathOfField, type FormField, type OcrKey } from '@anteroom/contract';
import Building from 'lucide-react-native/icons/building';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Checkbox,
  SelectField,
  TextField,
  type TextFieldProps,
} from '../inputs';
import { Revealable } from '../layout';
import { valueOf } from './entry-values';
import { SignatureField } from './SignatureField';
import type { EntryForm } from './useEntryForm';

const looks: Record<OcrKey, Partial<TextFieldProps>> = {
  full_name: { icon: User, kind: 'name' },
  company: { icon: Building, kind: 'name' },
  email: { icon: Mail, kind: 'email' },
  phone: { icon: Phone, kind: 'phone' },
  id_number: { icon: IdCard, autoCapitalize: 'characters', autoCorrect: false },
  none: {},
};

export const isTyped = ({ type }: FormField) =>
  type === 'text' || type === 'email' || type === 'phone';

interface VisitorFieldProps {
  field: FormField;
  form: EntryForm;
  /** For the text input, when the field has one. */
  input: Partial<TextFieldProps>;
}

export function VisitorField({ field, form, input }: VisitorFieldProps) {
  const { t } = useTranslation();
  const { label, required, type } = field;
  const path = pathOfField(field);
  const value = valueOf(field, form.values);
  const words = { label, required, error: form.errorAt(path, label) };
  const set = (next: unknown) => form.setValue(path, next);
  const revealable = (control: ReactNode) => (
    <Revealable ref={form.refAt(path)}>{control}</Revealable>
  );

  switch (type) {
    case 'checkbox':
      return revealable(
        <Checkbox
          {...words}
          error={words.error && t('desk.form.tick')}
          value={value === true}
          onChange={set}
        />,
      );
    case 'select':
      return revealable(
        <SelectField
          {...words}
          value={value}
          onChange={set}
          choices={[
            ...field.options.map(option => ({ value: option, label: option })),
            ...(value && !required
              ? [{ value: '', label: t('desk.form.noAnswer') }]
              : []),
          ]}
        />,
      );
    case 'signature-acknowledge':
      return revealable(
        <SignatureField
          {...words}
          text={field.text ?? ''}
          value={value}
          onChange={signature => {
            set(signature);
            form.setValue(`signedTexts.${field.id}`, field.text);
          }}
        />,
      );
    default:
      return (
        <TextField
          {...form.field(path, label)}
          {...looks[type === 'text' ? field.ocr_key : type]}
          {...input}
          value={String(value)}
          required={required}
          // A desk is shared: it must not offer one visitor's details to the next.
          autoComplete="off"
          importantForAutofill="no"
        />
      );
  }
}
