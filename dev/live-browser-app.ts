import type { FastifyInstance } from 'fastify';
import { createServer } from 'vite';

/** Serves the browser app from its source, reloading on save. */
export async function mountLiveBrowserApp(http: FastifyInstance) {
  const vite = await createServer({
    logLevel: 'warn',
    server: { middlewareMode: true, hmr: { server: http.server } },
  });
  http.addHook('preClose', () => vite.close());
  http.get('/app/*', (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
}
