import type { FeedEntry } from '@anteroom/contract';
import { anyOf } from '../../platform/database';
import type { Context } from '../context';
import { openRecord } from '../visits/record';

const FEED_LENGTH = 15;

export async function readFeed(
  { db, keys }: Context,
  orgId: string,
  locationIds: string[],
): Promise<FeedEntry[]> {
  // Each location's latest come straight from an index, however long its history.
  const latest = db
    .selectFrom('locations')
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('visit_events')
        .select(['visit_events.id', 'seq', 'visit_id', 'type', 'channel', 'at'])
        .whereRef('location_id', '=', 'locations.id')
        .where(({ ref }) => ref('in_feed'))
        .$narrowType<Pick<FeedEntry, 'type'>>()
        .orderBy('at', 'desc')
        .orderBy('seq', 'desc')
        .limit(FEED_LENGTH)
        .as('events'),
    )
    .selectAll('events')
    .select(['locations.name', 'locations.timezone'])
    .where('locations.id', '=', anyOf(locationIds))
    .orderBy('events.at', 'desc')
    .orderBy('events.seq', 'desc')
    .limit(FEED_LENGTH);
  const rows = await db
    .selectFrom(latest.as('latest'))
    .innerJoin('visits', 'visits.id', 'latest.visit_id')
    .innerJoin('users as host', 'host.id', 'visits.host_id')
    .selectAll('latest')
    .select([
      'visits.source',
      'visits.location_id',
      'visits.record_encrypted',
      'host.full_name as host_name',
    ])
    .orderBy('latest.at', 'desc')
    .orderBy('latest.seq', 'desc')
    .execute();

  const cipher = await keys.of(db, orgId);
  return rows.map(row => ({
    id: row.id,
    visit_id: row.visit_id,
    type: row.type,
    channel: row.channel,
    at: row.at.toISOString(),
    source: row.source,
    visitor_name:
      openRecord(cipher, { ...row, id: row.visit_id }).visitor?.full_name ??
      null,
    host_name: row.host_name,
    location: { id: row.location_id, name: row.name, timezone: row.timezone },
  }));
}
