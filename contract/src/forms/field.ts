import * as v from 'valibot';
import { idSchema } from '../core';

export const FIELD_TYPES = [
  'text',
  'phone',
  'email',
  'select',
  'checkbox',
  'signature-acknowledge',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** The details of a visitor. A field with one of these as its OCR key is that detail. */
export const VISITOR_KEYS = [
  'full_name',
  'company',
  'email',
  'phone',
  'id_number',
] as const;
export type VisitorKey = (typeof VISITOR_KEYS)[number];

export const OCR_KEYS = [...VISITOR_KEYS, 'none'] as const;
export type OcrKey = (typeof OCR_KEYS)[number];

export const formFieldSchema = v.object({
  id: idSchema,
  location_id: idSchema,
  label: v.string(),
  type: v.picklist(FIELD_TYPES),
  required: v.boolean(),
  options: v.array(v.string()),
  ocr_key: v.picklist(OCR_KEYS),
  /** The wording that a signature-acknowledge field asks the visitor to sign. */
  text: v.nullable(v.string()),
  position: v.number(),
});
export type FormField = v.InferOutput<typeof formFieldSchema>;
