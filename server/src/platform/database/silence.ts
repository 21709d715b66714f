import type pg from 'pg';

/** No request or job needs a connection for this long without a word from it. */
const LONGEST_SILENCE_MS = 60_000;

/**
 * A cut cable ends no socket: a query on it would hang for a quarter of an hour, and keep its place in the pool.
 * This fails such queries, and the function that it returns fails all that are running.
 */
export function failSilentQueries(pool: pg.Pool) {
  const timers = new Map<pg.PoolClient, NodeJS.Timeout>();
  const known = new Set<pg.PoolClient>();
  const cut = (client: pg.PoolClient) => client.connection.stream.destroy();

  pool.on('acquire', client => {
    timers.set(client, setTimeout(cut, LONGEST_SILENCE_MS, client));
    if (known.has(client)) return;
    known.add(client);
    client.on('drain', () => timers.get(client)?.refresh());
    client.on('end', () => known.delete(client));
  });
  pool.on('release', (_error, client) => {
    clearTimeout(timers.get(client));
    timers.delete(client);
  });
  return () => known.forEach(cut);
}
