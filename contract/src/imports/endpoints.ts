import * as v from 'valibot';
import {
  ADMINS,
  ROLES,
  idSchema,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import {
  GUEST_COLUMNS,
  STAFF_COLUMNS,
  chosenColumnsSchema,
  listColumnSchema,
} from './columns';
import { guestRowSchema, staffRowSchema } from './rows';

export const LIST_LIMITS = {
  staff: 20_000,
  guests: 1_000,
  pasted: 250_000,
} as const;

const staffImportEntries = {
  columns: chosenColumnsSchema(STAFF_COLUMNS),
  /** For people whom neither the file nor their profile gives a location. */
  location_id: v.optional(idSchema),
};

const guestListSchema = v.object({
  columns: v.array(listColumnSchema),
  rows: v.array(guestRowSchema),
});

export const importEndpoints = {
  previewStaffImport: {
    method: 'POST',
    path: '/staff/import/preview',
    summary: 'What importing a CSV or XLSX file would add, change and skip',
    access: ADMINS,
    upload: true,
    query: v.object(staffImportEntries),
    reply: v.object({
      columns: v.array(listColumnSchema),
      rows: v.array(staffRowSchema),
      /** Active staff whom the file does not list. An import leaves them as they are. */
      missing: v.array(v.object({ full_name: v.string(), email: v.string() })),
      /** How many people of the file have never been invited. */
      uninvited: v.number(),
    }),
  },
  importStaff: {
    method: 'POST',
    path: '/staff/import',
    summary: 'Add and change staff from a file, all at once or not at all',
    access: ADMINS,
    upload: true,
    query: v.object({
      ...staffImportEntries,
      invitations: v.optional(v.picklist(['now', 'later']), 'later'),
    }),
    reply: v.object({
      added: v.number(),
      changed: v.number(),
      skipped: v.number(),
      invited: v.number(),
    }),
  },
  readGuestFile: {
    method: 'POST',
    path: '/guest-lists/file',
    summary: 'Read guests from a CSV or XLSX file. Nothing is saved',
    access: ROLES,
    upload: true,
    query: v.object({ columns: chosenColumnsSchema(GUEST_COLUMNS) }),
    reply: guestListSchema,
  },
  readGuestText: {
    method: 'POST',
    path: '/guest-lists/text',
    summary:
      "Read guests from a mail's To line or cells of a spreadsheet. Nothing is saved",
    access: ROLES,
    body: v.object({
      text: v.pipe(
        v.string(),
        v.maxLength(LIST_LIMITS.pasted, `too_long:${LIST_LIMITS.pasted}`),
      ),
      columns: chosenColumnsSchema(GUEST_COLUMNS),
    }),
    reply: guestListSchema,
  },
} satisfies EndpointTable;

export const importErrors = {
  list_empty: [400, 'The list holds no people'],
  list_unreadable: [
    400,
    'This is not a CSV or XLSX file, or it is damaged or has a password',
  ],
  list_bad_quote: [400, 'A quotation mark is misplaced or never closed'],
  list_too_long: [413, 'A list may hold 20,000 staff or 1,000 guests'],
  list_too_wide: [413, 'A list may have at most 200 columns'],
  file_too_large: [413, 'A file may hold at most 10 MB'],
  workbook_too_large: [
    413,
    'A workbook may unpack to at most 50 MB and 5 million cells',
  ],
} satisfies ErrorTable;
