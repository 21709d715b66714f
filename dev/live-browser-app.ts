import { resolve } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createServer, normalizePath, type Plugin } from 'vite';

const ENTRY = normalizePath(resolve('dev/browser/main.ts'));

/** The product's page, with the dev entry as its script. */
const devPage: Plugin = {
  name: 'dev-page',
  transformIndexHtml: {
    order: 'pre',
    handler: page =>
      page.replace('"/main.ts"', `"/@fs/${ENTRY.replace(/^\//, '')}"`),
  },
};

/** Serves the browser app from its source, reloading on save. */
export async function mountLiveBrowserApp(http: FastifyInstance) {
  const vite = await createServer({
    logLevel: 'warn',
    plugins: [devPage],
    server: {
      middlewareMode: true,
      hmr: { server: http.server },
      warmup: { clientFiles: [ENTRY, '../src/screens/**/*Screen.tsx'] },
    },
  });
  http.addHook('preClose', () => vite.close());
  http.get('/app/*', (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
}
