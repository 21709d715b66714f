import {
  VISIT_SIGNALS,
  type VisitSignal,
  type VisitSignalName,
} from '@anteroom/contract';
import {
  createSignal,
  createWatched,
  type Unsubscribe,
  type Watched,
} from '../../utils/signal';
import type { ServerAddress } from '../server-address';
import type { Session } from '../session';
import { ignore } from '../../utils/ignore';
import { openSocket, type OpenSocket } from './socket';

export type Live = ReturnType<typeof createLive>;

interface LiveEvent {
  name: string;
  payload: unknown;
}

const isVisitSignalName = (name: string): name is VisitSignalName =>
  VISIT_SIGNALS.some(known => known === name);

/** The live socket. It is open while someone is signed in and something holds it. */
export function createLive(
  server: ServerAddress,
  session: Session,
  refreshProfile: () => Promise<void>,
) {
  const connected = createWatched(false);
  const events = createSignal<LiveEvent>();
  const holders = new Set<symbol>();
  let socket: OpenSocket | undefined;

  function openOrClose() {
    if (holders.size > 0 && session.userId.get()) {
      socket ??= openSocket({
        url: server.get(),
        accessToken: session.accessToken,
        // An ordinary request renews an expired token, and learns of a new role or a sign-out.
        beforeReturn: refreshProfile,
        onConnectedChange: connected.set,
        onEvent: (name, payload) => events.emit({ name, payload }),
      });
    } else {
      socket?.close();
      socket = undefined;
    }
  }

  // Closing can't wait, but opening needs the stored address.
  const follow = () =>
    socket ? openOrClose() : void server.load().then(openOrClose, ignore);
  session.userId.subscribe(follow);

  return {
    connected: connected as Watched<boolean>,
    onEvent: events.subscribe,

    onVisit: (listener: (name: VisitSignalName, signal: VisitSignal) => void) =>
      events.subscribe(({ name, payload }) => {
        if (isVisitSignalName(name)) listener(name, payload as VisitSignal);
      }),

    /** Keeps the socket open until released: the screens hold it, and so may a background service. */
    hold(): Unsubscribe {
      const holder = Symbol('holder');
      holders.add(holder);
      session.restore().then(follow, ignore);
      return () => {
        holders.delete(holder);
        follow();
      };
    },

    /** Skips what is left of a backoff, when there is reason to think that it will work now. */
    retryNow: () => (socket ? socket.retryNow() : follow()),
  };
}
