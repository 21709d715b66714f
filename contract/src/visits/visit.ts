import * as v from 'valibot';
import { idSchema, instantSchema, languageSchema } from '../core';
import { answerSchema, formFieldSchema } from '../forms';

/** `accepted` is never stored: acceptance takes a visit straight to `checked_in`. */
export const VISIT_STATUSES = [
  'invited',
  'pending',
  'accepted',
  'rejected',
  'checked_in',
  'checked_out',
  'cancelled',
  'expired',
] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

/** The visitor is expected, waiting or on site. */
export const OPEN_STATUSES = ['invited', 'pending', 'checked_in'] as const;

export const VISIT_EVENT_TYPES = [
  'created',
  'notified',
  'unreachable',
  'reminded',
  'escalated',
  'host_changed',
  'accepted',
  'rejected',
  'checked_in',
  'checked_out',
  'checkout_undone',
  'asked_if_left',
  'rescheduled',
  'cancelled',
  'expired',
  'corrected',
  'filled_ahead',
  'held',
  'cleared',
  'refused',
  'deleted_field',
] as const;
export type VisitEventType = (typeof VISIT_EVENT_TYPES)[number];

/** The way by which an alert, a decision or a check-in came. */
export const EVENT_CHANNELS = ['app', 'email', 'push', 'qr', 'desk'] as const;
export type EventChannel = (typeof EVENT_CHANNELS)[number];

export const SEND_STATUSES = ['queued', 'sent', 'failed'] as const;

const text = v.nullable(v.string());
const instant = v.nullable(instantSchema);

export const visitEventSchema = v.object({
  id: idSchema,
  visit_id: idSchema,
  actor_id: v.nullable(idSchema),
  actor_name: text,
  type: v.picklist(VISIT_EVENT_TYPES),
  channel: v.nullable(v.picklist(EVENT_CHANNELS)),
  at: instantSchema,
});
export type VisitEvent = v.InferOutput<typeof visitEventSchema>;

export const visitSchema = v.object({
  id: idSchema,
  org_id: idSchema,
  location_id: idSchema,
  visitor_id: v.nullable(idSchema),
  host_id: idSchema,
  purpose: v.string(),
  answers: v.record(v.string(), answerSchema),
  status: v.picklist(VISIT_STATUSES),
  source: v.picklist(['walk_in', 'invite']),
  scheduled_start: instant,
  scheduled_end: instant,
  /** When the present host was first asked to decide. */
  pending_since: instant,
  approved_at: instant,
  checked_in_at: instant,
  checked_out_at: instant,
  /** When the checkout was entered, which for an overdue visitor is later than they left. */
  checkout_recorded_at: instant,
  rejected_reason: text,
  cancel_note: text,
  created_by: idSchema,
  created_at: instantSchema,
  /** It waits for a security review, or was refused by one. Hosts always read false. */
  held: v.boolean(),
  /** The review is over, and the hold stays. Hosts always read false. */
  refused: v.boolean(),
  /** The desk asked the administrators to decide. */
  escalated: v.boolean(),
  /** No alert has got through to the present host. */
  unreachable: v.boolean(),
  /** Checked in without some of the form's required answers. */
  details_missing: v.boolean(),
  /** Shared by guests who were invited together. */
  group_id: v.nullable(idSchema),
  /** Null once the personal details are purged. */
  visitor: v.nullable(
    v.object({
      id: idSchema,
      full_name: v.string(),
      company: text,
      email: text,
      phone: text,
      /** Masked to its last four characters; null for hosts. */
      id_number: text,
    }),
  ),
  host: v.object({
    id: idSchema,
    full_name: v.string(),
    email: v.string(),
    phone: text,
    active: v.boolean(),
  }),
  location: v.object({ id: idSchema, name: v.string(), timezone: v.string() }),
  invite: v.nullable(
    v.object({
      id: idSchema,
      visit_id: idSchema,
      expires_at: instantSchema,
      sent_at: instant,
      send_status: v.picklist(SEND_STATUSES),
      /** Why sending failed, as a code. */
      send_failure: text,
      /** One code serves several dates. */
      repeats: v.boolean(),
      /** The guest has answered the location's form on their pass page. */
      filled_ahead: v.boolean(),
      language: languageSchema,
    }),
  ),
});
export type Visit = v.InferOutput<typeof visitSchema>;

export const visitDetailSchema = v.object({
  ...visitSchema.entries,
  events: v.array(visitEventSchema),
  /** Each answered field, as it was worded when the answer was given. */
  fields: v.array(v.pick(formFieldSchema, ['id', 'label', 'type', 'text'])),
});
export type VisitDetail = v.InferOutput<typeof visitDetailSchema>;
