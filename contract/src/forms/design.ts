import * as v from 'valibot';
import { LIMITS, clearable, idSchema, nameSchema, textSchema } from '../core';
import { FIELD_TYPES, OCR_KEYS, type FieldType, type OcrKey } from './field';

/** The visitor's details that a field of each type can hold. */
export const OCR_KEYS_BY_TYPE: Record<FieldType, readonly OcrKey[]> = {
  text: OCR_KEYS,
  phone: ['phone', 'none'],
  email: ['email', 'none'],
  select: ['none'],
  checkbox: ['none'],
  'signature-acknowledge': ['none'],
};

/** One field as an administrator gives it. A new one has no id. */
export const fieldDesignSchema = v.pipe(
  v.object({
    id: v.nullish(idSchema),
    label: nameSchema,
    type: v.picklist(FIELD_TYPES),
    required: v.nullish(v.boolean(), false),
    options: v.nullish(
      v.pipe(
        v.array(nameSchema),
        v.maxLength(LIMITS.options, `too_many:${LIMITS.options}`),
      ),
      [],
    ),
    ocr_key: v.nullish(v.picklist(OCR_KEYS), 'none'),
    text: clearable(textSchema(LIMITS.textToSign)),
  }),
  v.forward(
    v.check(
      field => field.type !== 'select' || field.options.length > 0,
      'no_options',
    ),
    ['options'],
  ),
  v.forward(
    v.check(
      field => OCR_KEYS_BY_TYPE[field.type].includes(field.ocr_key),
      'unfit_key',
    ),
    ['ocr_key'],
  ),
  v.transform(field => ({
    ...field,
    required: field.required || field.ocr_key === 'full_name',
    options: field.type === 'select' ? [...new Set(field.options)] : [],
    text: (field.type === 'signature-acknowledge' && field.text) || null,
  })),
);
export type FieldDesign = v.InferOutput<typeof fieldDesignSchema>;

type Identity = Pick<FieldDesign, 'label' | 'ocr_key'>;

const plainLabel = ({ label }: Identity) =>
  label.trim().replace(/\s+/g, ' ').toLowerCase();

/** No one at the desk could tell two fields with one label apart. */
export const sharesLabel = (one: Identity, other: Identity) =>
  plainLabel(one) === plainLabel(other);

export const sharesKey = (one: Identity, other: Identity) =>
  one.ocr_key !== 'none' && one.ocr_key === other.ocr_key;

const noRepeat = (
  isSame: (one: FieldDesign, other: FieldDesign) => boolean,
  problem: string,
) =>
  v.checkItems<FieldDesign[], string>(
    (field, index, fields) =>
      !fields.slice(0, index).some(earlier => isSame(earlier, field)),
    problem,
  );

export const formDesignSchema = v.object({
  items: v.pipe(
    v.array(fieldDesignSchema),
    v.maxLength(LIMITS.fields, `too_many:${LIMITS.fields}`),
    noRepeat((one, other) => Boolean(one.id) && one.id === other.id, 'invalid'),
    noRepeat(sharesKey, 'repeated_key'),
    noRepeat(sharesLabel, 'repeated_label'),
  ),
});
