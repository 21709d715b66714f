import * as v from 'valibot';
import {
  DESK,
  ROLES,
  emailSchema,
  idParams,
  idSchema,
  instantSchema,
  languageSchema,
  listOf,
  pageQuery,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { visitorInputSchema } from '../forms';
import { VISIT_STATUSES, onVisit, purposeSchema, visitSchema } from '../visits';
import { repeatSchema } from './series';
import { windowSchema } from './window';

/** `unreachable` also stands on a queued mail, while it is being retried. */
export const SEND_FAILURES = ['refused', 'unreachable', 'too_late'] as const;
export type SendFailure = (typeof SEND_FAILURES)[number];

export const guestSchema = v.object({
  ...visitorInputSchema.entries,
  email: emailSchema,
});

/** An invitation apart from its guest. */
export const occasionSchema = v.object({
  location_id: idSchema,
  /** The caller, unless given. */
  host_id: v.optional(idSchema),
  purpose: v.optional(purposeSchema, ''),
  ...windowSchema.entries,
  repeat: v.optional(repeatSchema),
  /** Of the guest's mails and pages; the caller's own, unless given. */
  language: v.optional(languageSchema),
});
export type Occasion = v.InferOutput<typeof occasionSchema>;

export const inviteEndpoints = {
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary:
      'Pre-register a guest, for one date or a series, and mail their code. Gives the first visit. Takes an Idempotency-Key',
    access: ROLES,
    body: v.object({ ...occasionSchema.entries, visitor: guestSchema }),
    reply: visitSchema,
    status: 201,
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary:
      "The caller's own invitations to come, soonest first. A series or a group is listed once",
    access: ROLES,
    query: v.object(pageQuery),
    reply: listOf(visitSchema),
  },
  rescheduleInvite: {
    ...onVisit,
    path: '/visits/{id}/reschedule',
    summary: 'Move one visit and mail the change. The code stays',
    access: ROLES,
    body: windowSchema,
  },
  readdressInvite: {
    ...onVisit,
    path: '/visits/{id}/readdress',
    summary:
      'Mail the invitation to another address, with a new code in place of the old',
    access: ROLES,
    body: v.object({ email: emailSchema }),
  },
  resendInvite: {
    ...onVisit,
    path: '/visits/{id}/resend',
    summary: 'Mail the same code again',
    access: ROLES,
  },
  getPass: {
    method: 'GET',
    path: '/visits/{id}/pass',
    summary: "The address of the guest's pass page, for their host to share",
    access: ROLES,
    params: idParams,
    reply: v.object({ url: v.string() }),
  },
  getSeries: {
    method: 'GET',
    path: '/visits/{id}/series',
    summary: "Every date that this visit's code serves",
    access: ROLES,
    params: idParams,
    reply: v.object({
      items: v.array(
        v.object({
          id: idSchema,
          status: v.picklist(VISIT_STATUSES),
          scheduled_start: instantSchema,
          scheduled_end: instantSchema,
        }),
      ),
    }),
  },
  cancelSeries: {
    ...onVisit,
    path: '/visits/{id}/series/cancel',
    summary: "Cancel every date that this visit's code still serves",
    access: ROLES,
  },
  checkInByCode: {
    method: 'POST',
    path: '/check-ins',
    summary: "Check a guest in by their invitation's code",
    access: DESK,
    body: v.object({
      code: v.pipe(v.string(), v.trim()),
      location_id: idSchema,
    }),
    reply: visitSchema,
  },
  checkInByHand: {
    ...onVisit,
    path: '/visits/{id}/check-in',
    summary: 'Check in a guest who has no code, by the rules of a scan',
    access: DESK,
  },
} satisfies EndpointTable;

export const inviteErrors = {
  invalid_code: [404, "This isn't a valid invitation"],
  wrong_location: [409, 'This invitation is for another location'],
  already_checked_in: [409, 'This visitor is already checked in'],
  invite_cancelled: [409, 'This invitation was cancelled'],
  invite_used: [409, 'This invitation has been used'],
  invite_expired: [409, 'This invitation has expired'],
  wrong_day: [409, 'This invitation is for another day'],
} satisfies ErrorTable;
