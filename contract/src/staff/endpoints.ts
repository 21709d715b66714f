import * as v from 'valibot';
import {
  ROLES,
  dateSchema,
  idSchema,
  lineSchema,
  listOf,
  type EndpointTable,
  type ErrorTable,
} from '../core';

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

export const staffEndpoints = {
  findHosts: {
    method: 'GET',
    path: '/hosts',
    summary: "Search active staff, the given location's first",
    access: ROLES,
    query: v.object({
      location_id: v.optional(idSchema),
      q: v.optional(lineSchema(), ''),
    }),
    reply: listOf(hostSchema),
  },
} satisfies EndpointTable;

export const staffErrors = {
  host_inactive: [409, 'That host is deactivated'],
} satisfies ErrorTable;
