import type { QueryClient, QueryFilters } from '@tanstack/react-query';

const SHORTEST_ROUND_MS = 250;
// One slow list must not hold back news for the others.
const LONGEST_ROUND_MS = 3_000;

/**
 * Returns a function that refetches the matching queries. Its first call acts at once;
 * calls that come during that round are all served by one more.
 */
export function createQueryRefresher(
  client: QueryClient,
  filters: QueryFilters,
) {
  let inRound = false;
  let wantedAgain = false;

  function refresh() {
    if (inRound) {
      wantedAgain = true;
      return;
    }
    inRound = true;
    // A first load isn't restarted by invalidation, and its reply may predate the news.
    wantedAgain = client
      .getQueryCache()
      .findAll({ ...filters, fetchStatus: 'fetching' })
      .some(query => query.state.data === undefined);
    void client.invalidateQueries(filters);
    endRoundWhenIdle(SHORTEST_ROUND_MS);
  }

  function endRoundWhenIdle(elapsedMs: number) {
    setTimeout(() => {
      if (elapsedMs < LONGEST_ROUND_MS && client.isFetching(filters) > 0) {
        endRoundWhenIdle(elapsedMs + SHORTEST_ROUND_MS);
        return;
      }
      inRound = false;
      if (wantedAgain) {
        refresh();
      }
    }, SHORTEST_ROUND_MS);
  }

  return refresh;
}
