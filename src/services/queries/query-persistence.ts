import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { Device } from '../../device';
import { CACHE_LIFE_MS } from './query-client';

/** Of a list that has not been read to its end. */
const PAGES_KEPT = 4;

// A list whose refetch failed is still worth keeping: that is what offline looks like.
const isWorthKeeping = ({ meta, state }: Query) =>
  meta?.persist === true &&
  state.data !== undefined &&
  Date.now() - state.dataUpdatedAt < CACHE_LIFE_MS;

type Pages = InfiniteData<{ next_cursor: string | null }>;

const hasMorePages = (data: unknown): data is Pages =>
  Boolean((data as Partial<Pages> | null)?.pages?.at(-1)?.next_cursor);

// Thousands of rows that were scrolled past would stall every save and the next start.
const withoutLaterPages = (data: unknown) =>
  hasMorePages(data)
    ? {
        pages: data.pages.slice(0, PAGES_KEPT),
        pageParams: data.pageParams.slice(0, PAGES_KEPT),
      }
    : data;

function serializeDataOnly({ clientState, ...stamp }: PersistedClient) {
  const queries = clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      data: withoutLaterPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...stamp, clientState: { queries, mutations: [] } });
}

export function createQueryPersistence(
  queryClient: QueryClient,
  device: Device,
) {
  const persister = createAsyncStoragePersister({
    storage: device.cache,
    key: 'queries',
    serialize: serializeDataOnly,
  });
  // Another release may expect replies of another shape.
  const shared = { queryClient, persister, buster: device.traits.appVersion };

  return {
    restore: () =>
      persistQueryClientRestore({ ...shared, maxAge: CACHE_LIFE_MS }),
    keepSaving: () =>
      persistQueryClientSubscribe({
        ...shared,
        dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
      }),
    /** Also drops a save that is still waiting its turn. */
    erase: async () => persister.removeClient(),
  };
}
