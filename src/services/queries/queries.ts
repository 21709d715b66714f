import type { QueryFilters } from '@tanstack/react-query';
import type { Device } from '../../device';
import { ignore } from '../../utils/ignore';
import type { Session } from '../session';
import { createQueryClient } from './query-client';
import { createQueryPersistence } from './query-persistence';
import { createQueryRefresher } from './query-refresher';

const LIVE: QueryFilters = { predicate: query => query.meta?.live !== false };

export type Queries = ReturnType<typeof createQueries>;

export function createQueries(device: Device, session: Session) {
  const client = createQueryClient();
  const { restore, keepSaving, erase } = createQueryPersistence(client, device);

  session.userId.subscribe(userId => {
    if (userId === null) {
      client.clear();
      erase().catch(ignore);
    }
  });

  return {
    client,
    restore,
    keepSaving,
    refreshAll: createQueryRefresher(client, {}),
    refreshLive: createQueryRefresher(client, LIVE),
    /** What no screen shows is not refetched, so it would keep a deleted visitor's details. */
    dropUnshown: () => client.removeQueries({ ...LIVE, type: 'inactive' }),
  };
}
