import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * Makes `close` end every connection once the last reply is out. By itself it would also wait for those that are
 * kept alive, that have sent nothing yet, or whose phone has left the network.
 */
export function drainOnClose(http: FastifyInstance) {
  const connections = new Set<Socket>();
  let unanswered = 0;
  let isClosing = false;

  function endIfDrained() {
    if (!isClosing || unanswered > 0) return;
    for (const connection of connections) connection.destroy();
  }

  http.server.on('connection', connection => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  http.server.on('request', (_request, response) => {
    unanswered += 1;
    response.once('close', () => {
      unanswered -= 1;
      endIfDrained();
    });
  });
  http.addHook('preClose', async () => {
    isClosing = true;
    endIfDrained();
  });
}
