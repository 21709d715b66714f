import type { Server as HttpServer } from 'node:http';
import type { ErrorCode } from '@anteroom/contract';
import { Server, type Socket } from 'socket.io';
import type { Bus } from './bus';

/** Who a live message can be addressed to. */
export const rooms = {
  organisation: (orgId: string) => `organisation:${orgId}`,
  admins: (orgId: string) => `admins:${orgId}`,
  /** The receptionists of a location. */
  desk: (locationId: string) => `desk:${locationId}`,
  user: (userId: string) => `user:${userId}`,
  session: (sessionId: string) => `session:${sessionId}`,
};

/** The rooms that a token admits to, or null if it is not good. */
type Admit = (token: string) => Promise<string[] | null>;

/** Passes the bus's messages on to this process's sockets. */
export function serveSockets(http: HttpServer, bus: Bus, admit: Admit) {
  const io = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: 10_000,
    pingInterval: 15_000,
    pingTimeout: 10_000,
  });
  // Rooms closed while each handshake was being checked, which that check may not have seen.
  const handshakes = new Set<Set<string>>();

  async function join(socket: Socket): Promise<ErrorCode | undefined> {
    const closed = new Set<string>();
    handshakes.add(closed);
    const token: unknown = socket.handshake.auth.token;
    const admitted = await admit(
      typeof token === 'string' ? token : '',
    ).finally(() => handshakes.delete(closed));
    if (!bus.isUp) return 'unavailable';
    if (!admitted) return 'unauthenticated';
    if (admitted.some(room => closed.has(room))) return join(socket);
    await socket.join(admitted);
  }

  io.use(async (socket, next) => {
    const refusal = await join(socket).catch(() => 'unavailable');
    next(refusal ? new Error(refusal) : undefined);
  });

  bus.on('down', () => io.disconnectSockets(true));
  bus.on('message', message => {
    // To socket.io, no rooms means every socket.
    if (message.kind === 'jobs' || message.rooms.length === 0) return;
    const audience = io.to(message.rooms);
    if (message.kind === 'emit') {
      audience.emit(message.event, message.payload);
      return;
    }
    audience.except(message.except ?? []).disconnectSockets(true);
    for (const closed of handshakes) {
      for (const room of message.rooms) closed.add(room);
    }
  });

  return { close: () => void io.engine.close() };
}
