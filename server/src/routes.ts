import {
  LIMITS,
  endpoints,
  type Endpoint,
  type EndpointName,
} from '@anteroom/contract';
import postedForms from '@fastify/formbody';
import uploads from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { features } from './features';
import { admitRequest } from './features/accounts/authenticate';
import type { Context } from './features/context';
import type { Bus } from './platform/bus';
import { Refusal, mountEndpoint, openApiDocument } from './platform/http';

// Each handler's own input type is held by `Handlers`; here they are all alike.
type AnyHandler = (ctx: Context, call: object) => Promise<unknown>;

export async function mountRoutes(
  http: FastifyInstance,
  ctx: Context,
  bus: Bus,
) {
  await http.register(uploads, {
    limits: { files: 1, fields: 20, fileSize: LIMITS.importBytes },
  });

  for (const feature of features) {
    for (const [name, handler] of Object.entries(feature.handlers ?? {})) {
      const endpoint: Endpoint = endpoints[name as EndpointName];
      mountEndpoint(http, endpoint, {
        guard: request => admitRequest(ctx, request, endpoint.access),
        handle: call => (handler as AnyHandler)(ctx, call),
      });
    }
  }

  await http.register(async pages => {
    await pages.register(postedForms);
    for (const feature of features) feature.pages?.(pages, ctx);
  });

  const openApi = openApiDocument();
  http.get('/openapi.json', async () => openApi);
  http.get('/', (_request, reply) => reply.redirect('/app/'));
  http.get('/health', { logLevel: 'silent' }, async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    if (!bus.isUp) throw new Refusal('unavailable');
    return { status: 'ok' };
  });
}
