export const AUDIT_ACTIONS = [
  'signed_in',
  'sign_in_failed',
  'password_changed',
  'password_reset',
  'admin_recovered',
  'staff_invited',
  'staff_joined',
  'staff_changed',
  'staff_deactivated',
  'staff_reactivated',
  'staff_withdrawn',
  'staff_imported',
  'location_created',
  'location_changed',
  'location_deleted',
  'form_changed',
  'watchlist_added',
  'watchlist_changed',
  'watchlist_removed',
  'hold_cleared',
  'hold_refused',
  'id_revealed',
  'visits_exported',
  'audit_exported',
  'visit_deleted',
  'visits_erased',
  'visits_purged',
  'retention_changed',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** What was acted on. Never a visitor's details. */
export interface AuditSubject {
  id?: string;
  /** Of a member of staff or a location. */
  name?: string;
  count?: number;
  /** The properties that changed, such as `role`. */
  changed?: string[];
}
