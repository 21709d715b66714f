import * as v from 'valibot';
import {
  ROLES,
  idSchema,
  listOf,
  type EndpointTable,
  type ErrorTable,
} from '../core';

export const locationSchema = v.object({
  id: idSchema,
  org_id: idSchema,
  name: v.string(),
  timezone: v.string(),
  archived: v.boolean(),
  address: v.nullable(v.string()),
  arrival_notes: v.nullable(v.string()),
  retention_days: v.nullable(v.number()),
});
export type Location = v.InferOutput<typeof locationSchema>;

export const locationEndpoints = {
  listLocations: {
    method: 'GET',
    path: '/locations',
    summary: "The organisation's locations, archived ones too",
    access: ROLES,
    reply: listOf(locationSchema),
  },
} satisfies EndpointTable;

export const locationErrors = {
  location_archived: [409, 'An archived location takes no new visits'],
} satisfies ErrorTable;
