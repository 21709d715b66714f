import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import pg from 'pg';

/** A TCP proxy on loopback that fails as a network does. */
async function startFaultyLink(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  const peers = new Map<Socket, Socket>();
  let state: 'up' | 'cut' | 'silent' = 'up';

  function track(socket: Socket) {
    sockets.add(socket);
    return socket
      .on('error', () => {})
      .on('close', () => {
        sockets.delete(socket);
        peers.get(socket)?.destroySoon();
        peers.delete(socket);
      });
  }

  const proxy = createServer({ noDelay: true, allowHalfOpen: true }, near => {
    track(near);
    if (state === 'cut') near.destroy();
    if (state !== 'up') return;
    const far = track(connect(target)).setNoDelay();
    peers.set(near, far).set(far, near);
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    host: `127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Closes every connection, and each new one. */
    cut,
    /** Passes nothing more and closes nothing. Connections of this time stay dead after `restore`. */
    silence() {
      state = 'silent';
      // What comes is thrown away: a PostgreSQL backend that is stuck writing holds up every DROP DATABASE.
      for (const socket of peers.keys()) socket.unpipe().resume();
      peers.clear();
    },
    restore: () => void (state = 'up'),
    async stop() {
      cut();
      await once(proxy.close(), 'close');
    },
  };
}

/** `url` reaches the same database through the link. */
export async function linkToDatabase(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const link = await startFaultyLink(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = link.host;
  url.searchParams.delete('host');
  return { ...link, url: url.href };
}

/** The same for a mail server or a gateway of the test's own. */
export async function linkTo(address: string) {
  const { protocol, hostname, port } = new URL(address);
  const link = await startFaultyLink({ host: hostname, port: Number(port) });
  return { ...link, url: `${protocol}//${link.host}` };
}
