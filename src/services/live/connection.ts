import type { Network } from '../../device';
import { createWatched, type Unsubscribe } from '../../utils/signal';
import type { ServerAddress } from '../server-address';
import type { Live } from './live';

/** `offline`: our server can't be reached. `reconnecting`: it can, but the socket is down. */
export type ConnectionState = 'live' | 'reconnecting' | 'offline';

export type Connection = ReturnType<typeof createConnection>;

export function createConnection(
  network: Network,
  server: ServerAddress,
  live: Live,
) {
  const state = createWatched<ConnectionState>('reconnecting');
  const reachable = createWatched(true);

  function update() {
    const whenReachable = live.connected.get() ? 'live' : 'reconnecting';
    state.set(reachable.get() ? whenReachable : 'offline');
  }

  reachable.subscribe(update);
  live.connected.subscribe(connected => {
    update();
    // The socket is the first to notice a server going or coming.
    if (connected !== reachable.get()) network.recheck();
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    onReachableChange: reachable.subscribe,

    watch(): Unsubscribe {
      let stopWatching: Unsubscribe | undefined;
      function watchServer(url: string) {
        stopWatching?.();
        reachable.set(true);
        stopWatching = url ? network.watch(url, reachable.set) : undefined;
      }
      watchServer(server.get());
      const stopFollowing = server.subscribe(watchServer);
      return () => {
        stopFollowing();
        stopWatching?.();
      };
    },
  };
}
