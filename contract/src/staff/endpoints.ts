import * as v from 'valibot';
import { userSchema } from '../accounts';
import {
  ADMINS,
  ROLES,
  clearable,
  dateSchema,
  emailSchema,
  idParams,
  idSchema,
  instantSchema,
  lineSchema,
  listOf,
  nameSchema,
  pageQuery,
  phoneSchema,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { visitCountEntries } from '../locations';

export const hostSchema = v.object({
  id: idSchema,
  full_name: v.string(),
  email: v.string(),
  location_ids: v.array(idSchema),
  /** Both null unless the host is away today. */
  away_until: v.nullable(dateSchema),
  cover: v.nullable(v.object({ id: idSchema, full_name: v.string() })),
});
export type Host = v.InferOutput<typeof hostSchema>;

export const STAFF_STATES = [
  'joined',
  'invited',
  'not_invited',
  'deactivated',
] as const;
export type StaffState = (typeof STAFF_STATES)[number];

const staffMemberSchema = v.object({
  ...userSchema.entries,
  state: v.picklist(STAFF_STATES),
  /** When their latest invitation was issued. Null if they were imported without one. */
  invited_at: v.nullable(instantSchema),
});
export type StaffMember = v.InferOutput<typeof staffMemberSchema>;

export const FIRST_STEPS = [
  'invite_staff',
  'check_form',
  'register_visitor',
] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];
const doneStepsSchema = v.object({ done: v.array(v.picklist(FIRST_STEPS)) });

const locationIdsSchema = v.pipe(
  v.array(idSchema),
  v.transform(ids => [...new Set(ids)]),
);

const profileEntries = {
  /** It can be changed only until its owner has joined. */
  email: emailSchema,
  full_name: nameSchema,
  phone: clearable(phoneSchema),
  role: v.picklist(ROLES),
  location_ids: locationIdsSchema,
  fire_warden: v.optional(v.boolean()),
};

export const staffEndpoints = {
  findHosts: {
    method: 'GET',
    path: '/hosts',
    summary: "Search active staff, the given location's first",
    access: ROLES,
    query: v.object({
      location_id: v.optional(idSchema),
      q: v.optional(lineSchema(), ''),
      /** For filtering the log, which keeps the visits of people who have left. */
      include: v.optional(v.literal('deactivated')),
      ...pageQuery,
    }),
    reply: listOf(hostSchema),
  },
  listStaff: {
    method: 'GET',
    path: '/staff',
    summary: 'Staff by name, deactivated people too',
    access: ADMINS,
    query: v.object({
      q: v.optional(lineSchema(), ''),
      role: v.optional(v.picklist(ROLES)),
      state: v.optional(v.picklist(STAFF_STATES)),
      ...pageQuery,
    }),
    reply: listOf(staffMemberSchema),
  },
  getStaffMember: {
    method: 'GET',
    path: '/staff/{id}',
    summary: 'One person, and the visits that depend on them',
    access: ADMINS,
    params: idParams,
    reply: v.object({ ...staffMemberSchema.entries, ...visitCountEntries }),
  },
  inviteStaff: {
    method: 'POST',
    path: '/staff',
    summary: 'Add a person and mail them an invitation code',
    access: ADMINS,
    body: v.object({
      ...profileEntries,
      location_ids: v.optional(locationIdsSchema, []),
    }),
    reply: staffMemberSchema,
    status: 201,
  },
  updateStaff: {
    method: 'PATCH',
    path: '/staff/{id}',
    summary: 'Change, deactivate or reactivate a person',
    access: ADMINS,
    params: idParams,
    body: v.partial(
      v.object({
        ...profileEntries,
        active: v.boolean(),
        /** The colleague who takes over their pending, upcoming and on-site visits. */
        hand_over_to: idSchema,
      }),
    ),
    reply: staffMemberSchema,
  },
  resendStaffInvitation: {
    method: 'POST',
    path: '/staff/{id}/resend',
    summary: 'Mail a new invitation code to someone who has not joined',
    access: ADMINS,
    params: idParams,
    reply: staffMemberSchema,
  },
  withdrawStaff: {
    method: 'DELETE',
    path: '/staff/{id}',
    summary: 'Remove someone who has not joined and has had no visits',
    access: ADMINS,
    params: idParams,
  },
  inviteRemainingStaff: {
    method: 'POST',
    path: '/staff/invitations',
    summary: 'Invite everyone who was imported without an invitation',
    access: ADMINS,
    reply: v.object({ invited: v.number() }),
  },
  getFirstSteps: {
    method: 'GET',
    path: '/first-steps',
    summary: 'Which of its first steps the organisation has taken',
    access: ADMINS,
    reply: doneStepsSchema,
  },
  finishFirstSteps: {
    method: 'POST',
    path: '/first-steps',
    summary: 'Tick off first steps',
    access: ADMINS,
    body: doneStepsSchema,
  },
} satisfies EndpointTable;

export const staffErrors = {
  host_inactive: [409, 'That host is deactivated'],
  already_staff: [409, 'Someone on your staff already has this address'],
  already_joined: [409, 'This person has already accepted their invitation'],
  last_admin: [409, 'The last active administrator must stay one'],
  staff_has_visits: [409, 'Someone with visits can only be deactivated'],
} satisfies ErrorTable;
