import * as v from 'valibot';
import { givenPasswordSchema } from '../accounts';
import {
  ADMINS,
  DESK,
  ROLES,
  idParams,
  lineSchema,
  listOf,
  pageQuery,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { visitSchema } from '../visits';
import { dashboardSchema } from './dashboard';
import { exportFormatSchema } from './export';
import { visitFiltersSchema } from './filters';

export const ledgerEndpoints = {
  listVisits: {
    method: 'GET',
    path: '/visits',
    summary:
      'Visits, the newest record first, or by their day with the soonest or latest first',
    access: ROLES,
    query: v.object({
      ...visitFiltersSchema.entries,
      ...pageQuery,
      order: v.optional(v.picklist(['newest', 'soonest', 'latest']), 'newest'),
      omit: v.optional(
        v.pipe(
          v.picklist(['answers']),
          v.description(
            'Leaves `answers` empty, which is quicker where visitors draw signatures',
          ),
        ),
      ),
    }),
    reply: listOf(visitSchema),
  },
  findReturningVisitors: {
    method: 'GET',
    path: '/returning-visitors',
    summary: 'The latest visit of each earlier visitor whose name matches',
    access: DESK,
    query: v.object({ q: lineSchema() }),
    reply: listOf(visitSchema),
  },
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "Today's figures, a week of check-ins and the latest events",
    access: ADMINS,
    query: v.pick(visitFiltersSchema, ['location_id']),
    reply: dashboardSchema,
  },
  deleteVisit: {
    method: 'DELETE',
    path: '/visits/{id}',
    summary: 'Delete a visit, and its visitor if no other visit uses them',
    access: ADMINS,
    params: idParams,
  },
  revealIdNumber: {
    method: 'POST',
    path: '/visits/{id}/id-number',
    summary: "A visitor's whole ID number. The request is recorded",
    access: ADMINS,
    params: idParams,
    body: v.object({ password: givenPasswordSchema }),
    reply: v.object({ id_number: v.string() }),
  },
  countExport: {
    method: 'GET',
    path: '/export/count',
    summary: 'How many rows an export with these filters would hold',
    access: ADMINS,
    query: visitFiltersSchema,
    reply: v.object({ count: v.number() }),
  },
  exportVisits: {
    method: 'GET',
    path: '/export',
    summary: 'Visits as a CSV or XLSX file, earliest first',
    access: ADMINS,
    query: v.object({
      ...visitFiltersSchema.entries,
      format: exportFormatSchema,
    }),
    reply: 'file',
  },
} satisfies EndpointTable;

export const ledgerErrors = {
  export_too_large: [413, 'An export holds at most 50,000 rows'],
} satisfies ErrorTable;
