import * as v from 'valibot';
import {
  ROLES,
  clearable,
  dateSchema,
  idParams,
  idSchema,
  lineSchema,
  listOf,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { hostSchema } from '../staff';
import { onVisit, visitEndpoints } from '../visits';
import { alertSchema } from './alert';

const LONGEST_PUSH_ADDRESS = 600;

const onAlert = {
  method: 'POST',
  access: ROLES,
  params: idParams,
  body: v.pick(alertSchema, ['round']),
} as const;

const awaySchema = v.pick(hostSchema, ['away_until', 'cover']);
export type Away = v.InferOutput<typeof awaySchema>;

export const alertEndpoints = {
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: "What needs the caller's attention now, newest first",
    access: ROLES,
    reply: listOf(alertSchema),
  },
  confirmAlertShown: {
    ...onAlert,
    path: '/alerts/{id}/shown',
    summary:
      'Say that a phone, or a tab in use, shows the alert, which holds its e-mail back',
  },
  dismissAlert: {
    ...onAlert,
    path: '/alerts/{id}/dismiss',
    summary: "Take an alert off all of the caller's devices",
  },
  confirmLeft: {
    ...onVisit,
    path: '/visits/{id}/left',
    summary:
      'Say, as the host, that an overdue visitor has left, or all who are overdue in their group',
    access: ROLES,
    body: v.object({
      ...visitEndpoints.checkOut.body.entries,
      whole_group: v.optional(v.boolean(), false),
    }),
  },
  registerPushDevice: {
    method: 'PUT',
    path: '/me/push-device',
    summary:
      "Give this device's address at the push gateway. Signing out removes it",
    access: ROLES,
    body: v.object({
      address: v.pipe(lineSchema(LONGEST_PUSH_ADDRESS), v.nonEmpty('required')),
    }),
  },
  getAway: {
    method: 'GET',
    path: '/me/away',
    summary: "The caller's latest absence, and who covers it",
    access: ROLES,
    reply: awaySchema,
  },
  setAway: {
    method: 'PUT',
    path: '/me/away',
    summary: 'Set the last day of an absence and who covers it, or clear both',
    access: ROLES,
    body: v.object({
      away_until: v.nullable(dateSchema),
      cover_id: clearable(idSchema),
    }),
    reply: awaySchema,
  },
} satisfies EndpointTable;

export const alertErrors = {} satisfies ErrorTable;
