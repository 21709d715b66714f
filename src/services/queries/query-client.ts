import { QueryCache, QueryClient } from '@tanstack/react-query';
import { failedWith, type ApiError } from '../api';

/** Long enough for Friday's lists to open on Monday. */
export const CACHE_LIFE_MS = 4 * 24 * 60 * 60_000;

type QueryTraits = {
  /** Kept in the device's cache, to be read offline. */
  persist: boolean;
  /** Refetched on socket events. */
  live: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: QueryTraits;
  }
}

// `networkMode: 'always'`: offline, a call fails and says so, where the default would pause it.
export const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // What was deleted, or is no longer this user's to see, must not live on here.
        if (failedWith(error, 'not_found', 'forbidden'))
          query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        gcTime: CACHE_LIFE_MS,
        staleTime: 10_000,
        refetchOnWindowFocus: false,
        retry: (failures, error) =>
          failures < 1 && failedWith(error, 'server_error', 'unavailable'),
      },
      // A mutation's input and reply may hold a password or a whole ID number.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
