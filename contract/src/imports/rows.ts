import * as v from 'valibot';
import { ROLES, idSchema } from '../core';

const rowProblemSchema = v.object({
  field: v.picklist([
    'full_name',
    'email',
    'phone',
    'company',
    'role',
    'locations',
  ]),
  problem: v.string(),
  /** What the list holds there. */
  value: v.string(),
});
export type RowProblem = v.InferOutput<typeof rowProblemSchema>;

const personEntries = {
  /** The row's number, as a spreadsheet shows it. */
  line: v.number(),
  full_name: v.string(),
  email: v.string(),
  phone: v.nullable(v.string()),
  problems: v.array(rowProblemSchema),
};

export const IMPORT_OUTCOMES = ['add', 'change', 'skip', 'same'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

/** A person as the import would leave them. */
export const staffRowSchema = v.object({
  ...personEntries,
  role: v.picklist(ROLES),
  location_ids: v.array(idSchema),
  outcome: v.picklist(IMPORT_OUTCOMES),
  changed: v.array(v.picklist(['full_name', 'phone', 'role', 'location_ids'])),
});
export type StaffImportRow = v.InferOutput<typeof staffRowSchema>;

export const guestRowSchema = v.object({
  ...personEntries,
  company: v.nullable(v.string()),
  /** False if the name or the address has a problem. Any other bad value is only left out. */
  usable: v.boolean(),
});
export type GuestRow = v.InferOutput<typeof guestRowSchema>;
