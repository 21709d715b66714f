import { io } from 'socket.io-client';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 10_000;

interface SocketParts {
  url: string;
  accessToken(): Promise<string>;
  /** Runs before going back to a server that closed or refused the socket. */
  beforeReturn(): Promise<void>;
  onConnectedChange(connected: boolean): void;
  onEvent(name: string, payload: unknown): void;
}

export type OpenSocket = ReturnType<typeof openSocket>;

export function openSocket(parts: SocketParts) {
  const socket = io(parts.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: FIRST_DELAY_MS,
    reconnectionDelayMax: LONGEST_DELAY_MS,
    auth: send =>
      void parts.accessToken().then(
        token => send({ token }),
        () => send({}),
      ),
  });
  let refusals = 0;
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // socket.io retries a lost transport by itself, but gives up once the server says no.
  function returnLater() {
    const ceiling = Math.min(
      FIRST_DELAY_MS * 2 ** refusals++,
      LONGEST_DELAY_MS,
    );
    clearTimeout(timer);
    timer = setTimeout(
      async () => {
        await parts.beforeReturn();
        if (!closed && !socket.active) socket.connect();
      },
      ceiling * (0.5 + Math.random() / 2),
    );
  }

  socket.on('connect', () => {
    refusals = 0;
    parts.onConnectedChange(true);
  });
  socket.on('disconnect', reason => {
    parts.onConnectedChange(false);
    if (reason === 'io server disconnect') returnLater();
  });
  socket.on('connect_error', () => {
    if (!socket.active) returnLater();
  });
  socket.onAny(parts.onEvent);

  return {
    retryNow() {
      if (!socket.connected) socket.disconnect().connect();
    },
    close() {
      closed = true;
      clearTimeout(timer);
      socket.disconnect();
    },
  };
}
