import * as v from 'valibot';
import {
  LIMITS,
  check,
  clearable,
  emailSchema,
  idSchema,
  lineSchema,
  nameSchema,
  phoneSchema,
  textSchema,
  type Checked,
  type Problems,
} from '../core';
import type { FormField } from './field';

export const visitorInputSchema = v.object({
  full_name: nameSchema,
  company: clearable(lineSchema()),
  email: clearable(emailSchema),
  phone: clearable(phoneSchema),
  id_number: clearable(lineSchema()),
});
export type VisitorDetails = v.InferOutput<typeof visitorInputSchema>;

/** A drawn signature is SVG path data inside a box of this size. */
export const SIGNATURE_BOX = { width: 600, height: 240 } as const;

const drawingSchema = v.object({
  drawing: v.pipe(
    v.string(),
    v.maxLength(LIMITS.drawing, `too_long:${LIMITS.drawing}`),
    v.regex(/^M[ML\d .,-]+$/),
  ),
});

export const answerSchema = v.union([v.string(), v.boolean(), drawingSchema]);
export type Answer = v.InferOutput<typeof answerSchema>;
export type Answers = Record<string, Answer>;

/** Answers as a request carries them; `checkEntry` holds them against the form. */
export const answersInputSchema = v.record(idSchema, v.nullable(answerSchema));

/** The wording that each signature was given under, by field. One that is left out signs the present wording. */
export const signedTextsSchema = v.record(idSchema, v.nullable(v.string()));
export type SignedTexts = v.InferOutput<typeof signedTextsSchema>;

/** What someone entered into a location's form. */
export interface Entry {
  visitor: VisitorDetails;
  answers: Answers;
}

export interface DraftEntry {
  visitor: Partial<VisitorDetails>;
  answers: Record<string, Answer | null | undefined>;
}

type Question = Pick<
  FormField,
  'id' | 'type' | 'required' | 'options' | 'ocr_key'
>;

function schemaOf(field: Question): v.GenericSchema<unknown, Answer> {
  switch (field.type) {
    case 'text':
      return textSchema(LIMITS.answer);
    case 'phone':
      return phoneSchema;
    case 'email':
      return emailSchema;
    case 'select':
      return v.picklist(field.options, 'invalid_option');
    case 'checkbox':
      return v.boolean();
    case 'signature-acknowledge':
      return v.union([nameSchema, drawingSchema]);
  }
}

/** Where a field's value stands in an entry, and so where its problem is reported. */
export const pathOfField = (field: Question) =>
  field.ocr_key === 'none' ? `answers.${field.id}` : `visitor.${field.ocr_key}`;

const isBlank = (value: unknown) =>
  value === undefined ||
  value === null ||
  (typeof value === 'string' && !value.trim());

/** The required fields that an entry leaves empty, or unticked. */
export const missingFields = <Field extends Question>(
  fields: Field[],
  entry: DraftEntry,
) =>
  fields.filter(({ required, ocr_key, id }) => {
    const value =
      ocr_key === 'none' ? entry.answers[id] : entry.visitor[ocr_key];
    return required && (isBlank(value) || value === false);
  });

/** The one check of an entry against a form: for the desk, the guest's page and the server. */
export function checkEntry(
  fields: Question[],
  draft: DraftEntry,
): Checked<Entry> {
  const details = check(v.object({ visitor: visitorInputSchema }), draft);
  const problems: Problems = { ...details.problems };
  const answers: Answers = {};

  for (const [id, given] of Object.entries(draft.answers)) {
    if (isBlank(given)) continue;
    const field = fields.find(
      each => each.id === id && each.ocr_key === 'none',
    );
    const answer = field && check(schemaOf(field), given);
    if (answer && !answer.problems) answers[id] = answer.value;
    else {
      problems[`answers.${id}`] =
        Object.values(answer?.problems ?? {})[0] ?? 'unknown_field';
    }
  }
  for (const field of missingFields(fields, draft)) {
    problems[pathOfField(field)] = 'required';
  }

  return details.value && Object.keys(problems).length === 0
    ? { value: { visitor: details.value.visitor, answers } }
    : { problems };
}
