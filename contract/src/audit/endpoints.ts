import * as v from 'valibot';
import {
  ADMINS,
  dateSchema,
  idSchema,
  instantSchema,
  languageSchema,
  listOf,
  pageQuery,
  timezoneSchema,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { exportFormatSchema } from '../ledger';
import { AUDIT_ACTIONS, AUDIT_TOPICS, auditSubjectSchema } from './actions';

const auditEntrySchema = v.object({
  action: v.picklist(Object.values(AUDIT_ACTIONS).flat()),
  /** Null when the server acted by itself. */
  actor_id: v.nullable(idSchema),
  subject: auditSubjectSchema,
  at: instantSchema,
  /** The entry in words, the same on the screen as in the export. */
  words: v.object({ who: v.string(), what: v.string(), detail: v.string() }),
});
export type AuditEntry = v.InferOutput<typeof auditEntrySchema>;

const auditViewSchema = v.object({
  topic: v.optional(v.picklist(AUDIT_TOPICS)),
  from: v.optional(dateSchema),
  to: v.optional(dateSchema),
  /** The trail belongs to no location, so the reader says whose days are meant. */
  timezone: v.optional(timezoneSchema, 'UTC'),
  language: v.optional(languageSchema),
});
export type AuditView = v.InferOutput<typeof auditViewSchema>;

export const auditEndpoints = {
  listAudit: {
    method: 'GET',
    path: '/audit',
    summary: 'The audit trail, newest first',
    access: ADMINS,
    query: v.object({ ...auditViewSchema.entries, ...pageQuery }),
    reply: listOf(auditEntrySchema),
  },
  exportAudit: {
    method: 'GET',
    path: '/audit/export',
    summary: 'The audit trail as a CSV or XLSX file, earliest first',
    access: ADMINS,
    query: v.object({ ...auditViewSchema.entries, format: exportFormatSchema }),
    reply: 'file',
  },
} satisfies EndpointTable;

export const auditErrors = {} satisfies ErrorTable;
