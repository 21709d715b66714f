import * as v from 'valibot';
import { ROLES, dateSchema, idSchema, languageSchema } from '../core';

export const userSchema = v.object({
  id: idSchema,
  /** Null between Create account and Create Organisation. */
  org_id: v.nullable(idSchema),
  full_name: v.string(),
  email: v.string(),
  phone: v.nullable(v.string()),
  role: v.picklist(ROLES),
  location_ids: v.array(idSchema),
  active: v.boolean(),
  /** False until an invited person accepts. */
  joined: v.boolean(),
  push_registered: v.boolean(),
  language: languageSchema,
  fire_warden: v.boolean(),
  /** The last day of an absence, and the colleague who covers it. */
  away_until: v.nullable(dateSchema),
  cover_id: v.nullable(idSchema),
});
export type User = v.InferOutput<typeof userSchema>;
