import * as v from 'valibot';
import {
  ROLES,
  clearable,
  idParams,
  idSchema,
  instantSchema,
  lineSchema,
  listOf,
  pageQuery,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import {
  MARKS_PER_SYNC,
  WHEREABOUTS,
  markSchema,
  rollCallSchema,
  rollCallSummarySchema,
  rosterSchema,
} from './roll-call';

// Any role may call these, since anyone can be a fire warden. `runsRollCalls` says where.
export const rollCallEndpoints = {
  listRosters: {
    method: 'GET',
    path: '/roll-calls/rosters',
    summary:
      'Who is on site or waiting wherever you may run a roll call, so that one can start offline',
    access: ROLES,
    reply: listOf(rosterSchema),
  },
  listOpenRollCalls: {
    method: 'GET',
    path: '/roll-calls/open',
    summary: 'The roll calls in progress that you may run',
    access: ROLES,
    reply: listOf(rollCallSchema),
  },
  listRollCalls: {
    method: 'GET',
    path: '/roll-calls',
    summary: 'Roll calls that have ended, newest first',
    access: ROLES,
    query: v.object(pageQuery),
    reply: listOf(rollCallSummarySchema),
  },
  getRollCall: {
    method: 'GET',
    path: '/roll-calls/{id}',
    summary: 'A roll call with everyone on it',
    access: ROLES,
    params: idParams,
    reply: rollCallSchema,
  },
  syncRollCall: {
    method: 'POST',
    path: '/locations/{id}/roll-call',
    summary:
      'Start, mark or end a roll call. Safe to repeat; one that overlaps another joins it',
    access: ROLES,
    params: idParams,
    body: v.object({
      /** Chosen by the device that starts it, which may be offline. */
      id: idSchema,
      /** The device's clock now. Its other times are read against this one. */
      sent_at: instantSchema,
      started_at: instantSchema,
      ended_at: v.optional(instantSchema),
      marks: v.optional(
        v.pipe(
          v.array(markSchema),
          v.maxLength(MARKS_PER_SYNC, `too_many:${MARKS_PER_SYNC}`),
        ),
        [],
      ),
    }),
    reply: rollCallSchema,
  },
  listGuestsOnRollCall: {
    method: 'GET',
    path: '/roll-calls/my-guests',
    summary: 'Your own guests on each roll call in progress',
    access: ROLES,
    reply: listOf(rosterSchema),
  },
  sayWhereGuestIs: {
    method: 'PUT',
    path: '/visits/{id}/whereabouts',
    summary: 'Tell those running a roll call where your guest is',
    access: ROLES,
    params: idParams,
    body: v.object({
      whereabouts: v.picklist(WHEREABOUTS),
      note: clearable(lineSchema()),
    }),
  },
} satisfies EndpointTable;

export const rollCallErrors = {
  no_roll_call: [409, 'This guest is on no roll call in progress'],
} satisfies ErrorTable;
