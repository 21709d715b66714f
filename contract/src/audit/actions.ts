import * as v from 'valibot';

export const AUDIT_TOPICS = [
  'sign_ins',
  'staff',
  'setup',
  'watchlist',
  'visitor_data',
] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

export const AUDIT_ACTIONS = {
  sign_ins: [
    'signed_in',
    'sign_in_failed',
    'password_changed',
    'password_reset',
    'admin_recovered',
  ],
  staff: [
    'staff_invited',
    'staff_joined',
    'staff_changed',
    'staff_deactivated',
    'staff_reactivated',
    'staff_withdrawn',
    'staff_imported',
  ],
  setup: [
    'location_created',
    'location_changed',
    'location_deleted',
    'form_changed',
  ],
  watchlist: [
    'watchlist_added',
    'watchlist_changed',
    'watchlist_removed',
    'hold_cleared',
    'hold_refused',
  ],
  visitor_data: [
    'id_revealed',
    'visits_exported',
    'audit_exported',
    'visit_deleted',
    'visits_erased',
    'visits_purged',
    'retention_set',
    'retention_ended',
  ],
} as const satisfies Record<AuditTopic, readonly string[]>;
export type AuditAction = (typeof AUDIT_ACTIONS)[AuditTopic][number];

/** What was acted on. Never a visitor's details. */
export const auditSubjectSchema = v.partial(
  v.object({
    id: v.string(),
    /** Of a member of staff or a location. */
    name: v.string(),
    count: v.number(),
    days: v.number(),
    /** The properties that changed, such as `role`. */
    changed: v.array(v.string()),
  }),
);
export type AuditSubject = v.InferOutput<typeof auditSubjectSchema>;
