import * as v from 'valibot';
import {
  idSchema,
  instantSchema,
  nameSchema,
  runsDesk,
  type Actor,
} from '../core';
import { VISIT_STATUSES, visitSchema } from '../visits';

/** What a host can say of their guest. None of it marks the guest safe. */
export const WHEREABOUTS = ['with_me', 'left', 'inside', 'unknown'] as const;
export type Whereabouts = (typeof WHEREABOUTS)[number];

const text = v.nullable(v.string());
const placeSchema = visitSchema.entries.location;

export const listedPersonSchema = v.object({
  /** Their visit's id, unless the name was added by hand. */
  id: idSchema,
  /** Null once their details are purged or deleted. */
  full_name: text,
  company: text,
  phone: text,
  host_name: text,
  host_phone: text,
  added: v.boolean(),
  status: v.nullable(v.picklist(VISIT_STATUSES)),
  /** Null until they are marked safe. */
  safe_at: v.nullable(instantSchema),
  marked_by: text,
  whereabouts: v.nullable(v.picklist(WHEREABOUTS)),
  note: text,
});
export type ListedPerson = v.InferOutput<typeof listedPersonSchema>;

/** Who would be on a roll call that started now. */
export const rosterSchema = v.object({
  location: placeSchema,
  people: v.array(listedPersonSchema),
});
export type Roster = v.InferOutput<typeof rosterSchema>;

const heading = {
  id: idSchema,
  location: placeSchema,
  started_at: instantSchema,
  started_by: v.string(),
  ended_at: v.nullable(instantSchema),
  /** Null too if it lapsed, a day after its start. */
  ended_by: text,
};

export const rollCallSchema = v.object({
  ...heading,
  /** The id under which each device started it. */
  start_ids: v.array(idSchema),
  people: v.array(listedPersonSchema),
});
export type RollCall = v.InferOutput<typeof rollCallSchema>;

export const rollCallSummarySchema = v.object({
  ...heading,
  safe: v.number(),
  total: v.number(),
});
export type RollCallSummary = v.InferOutput<typeof rollCallSummarySchema>;

export const markSchema = v.object({
  person_id: idSchema,
  safe: v.boolean(),
  at: instantSchema,
  /** Adds someone who has no visit. */
  full_name: v.optional(nameSchema),
});
export type Mark = v.InferOutput<typeof markSchema>;

export const MARKS_PER_SYNC = 500;

export const runsRollCalls = (
  actor: Actor & { fire_warden: boolean },
  locationId: string,
) =>
  runsDesk(actor, locationId) ||
  (actor.fire_warden && actor.location_ids.includes(locationId));

export const headcount = (people: readonly ListedPerson[]) => ({
  safe: people.filter(person => person.safe_at).length,
  total: people.length,
});
