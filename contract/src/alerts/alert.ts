import * as v from 'valibot';
import { idSchema, instantSchema } from '../core';
import { groupSchema } from '../groups';
import { visitSchema } from '../visits';

const ALERT_KINDS = [
  'waiting',
  'escalated',
  'arrived',
  'group_arrived',
  'cancelled',
  'held',
  'held_at_desk',
  'overdue',
  'group_overdue',
  'roll_call',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** Tells one person's sockets to read their alerts again. A signal of a visit that they host does so too. */
export const ALERTS_SIGNAL = 'alerts.changed';

export const alertSchema = v.object({
  id: idSchema,
  kind: v.picklist(ALERT_KINDS),
  /** The visit, series, group or roll call. A person has one alert for each. */
  subject_id: idSchema,
  /** Counts up each time that it is raised again, as by a reminder. */
  round: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(2 ** 30)),
  raised_at: instantSchema,
  /** A device has confirmed showing this round. */
  shown: v.boolean(),
  visit: visitSchema,
  group: v.nullable(v.pick(groupSchema, ['arrived', 'guests', 'overdue'])),
});
export type Alert = v.InferOutput<typeof alertSchema>;

/** Such an alert carries Accept and Reject. */
export const asksForDecision = (kind: AlertKind) =>
  kind === 'waiting' || kind === 'escalated';

/** Such an alert comes at midnight, which is no time to ring. */
export const asksIfLeft = (kind: AlertKind) =>
  kind === 'overdue' || kind === 'group_overdue';

export const isAboutGroup = (kind: AlertKind) =>
  kind === 'group_arrived' || kind === 'group_overdue';

/** A group's one overdue guest is asked about by name, and a held walk-in is at the desk already. */
export function wordedAs({
  kind,
  visit,
  group,
}: Pick<Alert, 'kind' | 'visit' | 'group'>): AlertKind {
  if (kind === 'group_overdue' && group?.overdue === 1) return 'overdue';
  return kind === 'held' && visit.status === 'pending' ? 'held_at_desk' : kind;
}
