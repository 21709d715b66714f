import { io } from 'socket.io-client';

/** Opens the live socket and keeps all that it hears. Rejects if the server refuses the token. */
export async function listen(url: string, token: string) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const heard: Record<string, unknown>[] = [];
  socket.onAny((event: string, payload: object) =>
    heard.push({ event, ...payload }),
  );
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, heard };
}
