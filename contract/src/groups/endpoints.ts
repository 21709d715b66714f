import * as v from 'valibot';
import {
  ROLES,
  idParams,
  idSchema,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { LIST_LIMITS } from '../imports';
import { guestSchema, occasionSchema, windowSchema } from '../invites';
import { visitSchema } from '../visits';

/** Its guests are listed by `GET /visits?group_id=`. */
export const groupSchema = v.object({
  id: idSchema,
  /** Everyone whose invitation was not cancelled. */
  guests: v.number(),
  arrived: v.number(),
  /** Still expected. */
  invited: v.number(),
  /** Expected guests whose mail waits, and those whose mail failed. */
  queued: v.number(),
  failed: v.number(),
  /** The caller's own guests about whose checkout they were asked, and the last of those to arrive. */
  overdue: v.number(),
  last_overdue: v.nullable(visitSchema),
  /** One of its visits, at the time that most of them share. */
  visit: visitSchema,
});
export type Group = v.InferOutput<typeof groupSchema>;

const onGroup = {
  method: 'POST',
  access: ROLES,
  params: idParams,
  reply: groupSchema,
} as const;

export const groupEndpoints = {
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary:
      'Pre-register many guests, each with their own code. Gives the first visit. Takes an Idempotency-Key',
    access: ROLES,
    body: v.object({
      ...occasionSchema.entries,
      guests: v.pipe(
        // Counted before they are read, so that a list past the limit is refused at once.
        v.array(v.unknown()),
        v.nonEmpty('no_guests'),
        v.maxLength(LIST_LIMITS.guests, `too_many:${LIST_LIMITS.guests}`),
        v.array(guestSchema),
      ),
    }),
    reply: visitSchema,
    status: 201,
  },
  getGroup: {
    ...onGroup,
    method: 'GET',
    path: '/groups/{id}',
    summary: 'How many of a group have arrived',
  },
  rescheduleGroup: {
    ...onGroup,
    path: '/groups/{id}/reschedule',
    summary: 'Move everyone who is still expected, and mail them the change',
    body: windowSchema,
  },
  cancelGroup: {
    ...onGroup,
    path: '/groups/{id}/cancel',
    summary:
      'Cancel everyone who is still expected, on this date or on every date of their series',
    body: v.object({ every_date: v.optional(v.boolean(), false) }),
  },
} satisfies EndpointTable;

export const groupErrors = {} satisfies ErrorTable;
