import type { EndpointName, Input, Reply } from '@anteroom/contract';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { endpointKey } from '../../services/queries';
import { useServices } from '../services';
import { queryOptionsFor, type ReadOptions } from './read-options';

interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

type PagedName = {
  [Name in EndpointName]: Reply<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

type ItemOf<Name extends PagedName> =
  Reply<Name> extends Page<infer Item> ? Item : never;

export interface PagedOptions extends ReadOptions {
  /** Goes on to the last page by itself, for a list that must be whole offline. */
  whole?: boolean;
}

const joinPages = <Item>({ pages }: InfiniteData<Page<Item>>) =>
  pages.flatMap(page => page.items);

/** Reads a list by cursor. `data` is the items so far; give `loadMore` to `onEndReached`. */
export function usePagedEndpoint<Name extends PagedName>(
  name: Name,
  input: Input<Name>,
  { whole = false, ...options }: PagedOptions = {},
) {
  const { api } = useServices();
  const [wantsMore, setWantsMore] = useState(false);

  const result = useInfiniteQuery({
    queryKey: [...endpointKey(name, input), 'paged'],
    queryFn: ({ pageParam, signal }) => {
      const { query } = input as { query?: object };
      const pageInput = {
        ...input,
        query: { ...query, cursor: pageParam ?? undefined },
      };
      return api.call(name, pageInput, { signal }) as Promise<
        Page<ItemOf<Name>>
      >;
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next_cursor,
    select: joinPages<ItemOf<Name>>,
    ...queryOptionsFor(input, options),
  });

  // Asking for a page would cancel a refetch, so the wish waits for its turn.
  const { hasNextPage, isFetching, isError, fetchNextPage } = result;
  const loadedAt = result.dataUpdatedAt;
  useEffect(() => {
    if (isFetching) return;
    if (hasNextPage && (wantsMore || (whole && !isError)))
      void fetchNextPage({ cancelRefetch: false });
    setWantsMore(false);
  }, [
    wantsMore,
    whole,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
    loadedAt,
  ]);

  const loadMore = useCallback(() => setWantsMore(true), []);
  return { ...result, loadMore };
}
