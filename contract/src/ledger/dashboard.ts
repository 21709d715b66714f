import * as v from 'valibot';
import { dateSchema } from '../core';
import { visitEventSchema, visitSchema } from '../visits';
import type { VisitFilters } from './filters';

/** Each tile, as the filters of the log that it counts and opens. */
export const TILES = {
  on_site: { status: ['checked_in'] },
  checked_in_today: { status: ['checked_in', 'checked_out'], period: 'today' },
  pending: { status: ['pending'] },
  expected_today: { status: ['invited'], period: 'today' },
} satisfies Record<string, VisitFilters>;
export type Tile = keyof typeof TILES;

/** The steps worth a line in the feed. A visit's timeline has the rest. */
export const FEED_EVENT_TYPES = [
  'created',
  'escalated',
  'held',
  'refused',
  'accepted',
  'rejected',
  'checked_in',
  'checked_out',
  'checkout_undone',
  'cancelled',
] as const;

const feedEntrySchema = v.object({
  ...v.pick(visitEventSchema, ['id', 'visit_id', 'channel', 'at']).entries,
  ...v.pick(visitSchema, ['source', 'location']).entries,
  type: v.picklist(FEED_EVENT_TYPES),
  /** Null once the personal details are purged. */
  visitor_name: v.nullable(v.string()),
  host_name: v.string(),
});
export type FeedEntry = v.InferOutput<typeof feedEntrySchema>;

export const dashboardSchema = v.object({
  on_site: v.number(),
  checked_in_today: v.number(),
  pending: v.number(),
  expected_today: v.number(),
  /** Check-ins on seven local dates, up to the latest that any of the locations has reached. */
  days: v.array(v.object({ date: dateSchema, count: v.number() })),
  feed: v.array(feedEntrySchema),
});
export type Dashboard = v.InferOutput<typeof dashboardSchema>;
