import * as v from 'valibot';
import {
  ADMINS,
  LIMITS,
  ROLES,
  clearable,
  idParams,
  idSchema,
  listOf,
  nameSchema,
  textSchema,
  timezoneSchema,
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

/** What hangs on a location or a host. */
export const visitCountEntries = {
  has_visits: v.boolean(),
  /** Visitors on site, waiting or invited. */
  open_visits: v.number(),
};

const locationInputSchema = v.object({
  name: nameSchema,
  timezone: timezoneSchema,
  address: clearable(textSchema(LIMITS.answer)),
  arrival_notes: clearable(textSchema(LIMITS.answer)),
  archived: v.optional(v.boolean()),
});

export const locationEndpoints = {
  listLocations: {
    method: 'GET',
    path: '/locations',
    summary: "The organisation's locations, archived ones too",
    access: ROLES,
    reply: listOf(locationSchema),
  },
  getLocation: {
    method: 'GET',
    path: '/locations/{id}',
    summary: 'A location, and what keeps it from being archived or deleted',
    access: ADMINS,
    params: idParams,
    reply: v.object({
      ...locationSchema.entries,
      ...visitCountEntries,
    }),
  },
  createLocation: {
    method: 'POST',
    path: '/locations',
    summary: 'Add a location, with the starting form',
    access: ADMINS,
    body: locationInputSchema,
    reply: locationSchema,
    status: 201,
  },
  updateLocation: {
    method: 'PATCH',
    path: '/locations/{id}',
    summary: 'Edit, archive or restore a location',
    access: ADMINS,
    params: idParams,
    body: v.partial(locationInputSchema),
    reply: locationSchema,
  },
  deleteLocation: {
    method: 'DELETE',
    path: '/locations/{id}',
    summary: 'Delete a location that has had no visits',
    access: ADMINS,
    params: idParams,
  },
} satisfies EndpointTable;

export const locationErrors = {
  location_archived: [409, 'An archived location takes no new visits'],
  location_has_visits: [409, 'A location with visits can only be archived'],
  location_in_use: [409, 'Visitors are on site, waiting or invited there'],
} satisfies ErrorTable;
