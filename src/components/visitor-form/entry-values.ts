import type {
  Answer,
  Answers,
  FormField,
  SignedTexts,
  VisitorKey,
} from '@anteroom/contract';
import { i18n } from '../../i18n';

/** Everything typed so far, also for fields that the form has since dropped. */
export interface EntryValues {
  visitor: Record<VisitorKey, string>;
  answers: Answers;
  signedTexts: SignedTexts;
}

export const blankEntry: EntryValues = {
  visitor: { full_name: '', company: '', email: '', phone: '', id_number: '' },
  answers: {},
  signedTexts: {},
};

/** A field's value, as far as it still fits the field. */
export function valueOf(field: FormField, values: EntryValues): Answer {
  if (field.ocr_key !== 'none') {
    return values.visitor[field.ocr_key];
  }
  const answer = values.answers[field.id] ?? '';
  switch (field.type) {
    case 'checkbox':
      return answer === true;
    case 'signature-acknowledge':
      return values.signedTexts[field.id] === field.text ? answer : '';
    default:
      return typeof answer === 'string' ? answer : '';
  }
}

/** What these fields ask for, and nothing else, ready to check and to send. */
export function entryFor(fields: FormField[], values: EntryValues) {
  const details: Partial<EntryValues['visitor']> = {};
  const answers: Answers = {};
  const signed_texts: SignedTexts = {};
  for (const field of fields) {
    if (field.type === 'signature-acknowledge' && valueOf(field, values)) {
      signed_texts[field.id] = field.text;
    }
    if (field.ocr_key === 'none') {
      answers[field.id] = valueOf(field, values);
    } else {
      details[field.ocr_key] = values.visitor[field.ocr_key];
    }
  }
  return { visitor: details, answers, signed_texts };
}

const stockLabel = (key: VisitorKey, lng?: string) =>
  i18n.t(`manage.ocrKeys.${key}`, { lng });

/** A label that forms start with follows the reader's language. An administrator's own stays. */
const translated = (field: FormField) =>
  field.ocr_key !== 'none' && field.label === stockLabel(field.ocr_key, 'en')
    ? { ...field, label: stockLabel(field.ocr_key) }
    : field;

/** A location's form as the desk asks it. The name is always there, and required. */
export function askedFields(form: FormField[]): FormField[] {
  const fields = form.map(translated);
  const name = { required: true, ocr_key: 'full_name' } as const;
  if (fields.some(field => field.ocr_key === name.ocr_key)) {
    return fields.map(field =>
      field.ocr_key === name.ocr_key ? { ...field, ...name } : field,
    );
  }
  return [
    {
      ...name,
      id: name.ocr_key,
      location_id: '',
      label: stockLabel(name.ocr_key),
      type: 'text',
      options: [],
      text: null,
      position: -1,
    },
    ...fields,
  ];
}
