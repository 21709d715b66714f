import { extname, sep } from 'node:path';
import serveFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { notFound } from './refusal';

/** Serves a built browser app under /app/. Any address there that is not a file is one of its screens. */
export const builtBrowserApp =
  (folder: string): FastifyPluginAsync =>
  async http => {
    await http.register(
      async app => {
        await app.register(serveFiles, {
          root: folder,
          preCompressed: true,
          cacheControl: false,
          setHeaders(response, path) {
            response.setHeader('vary', 'accept-encoding');
            // Files in assets/ are named after their content.
            response.setHeader(
              'cache-control',
              path.slice(folder.length).includes(`assets${sep}`)
                ? 'public, max-age=31536000, immutable'
                : 'no-cache',
            );
          },
        });
        app.setNotFoundHandler((request, reply) => {
          const [path = ''] = request.url.split('?');
          if (request.method !== 'GET' || extname(path)) throw notFound();
          return reply.code(200).sendFile('index.html');
        });
      },
      { prefix: '/app' },
    );
  };
