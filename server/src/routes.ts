import {
  LIMITS,
  endpoints,
  type Endpoint,
  type EndpointName,
} from '@anteroom/contract';
import compression from '@fastify/compress';
import postedForms from '@fastify/formbody';
import uploads from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import fastq from 'fastq';
import { features } from './features';
import { admitRequest } from './features/accounts/authenticate';
import type { Caller, Context } from './features/context';
import type { Bus } from './platform/bus';
import { Refusal, mountEndpoint, openApiDocument } from './platform/http';

// Each handler's own input type is held by `Handlers`; here they are all alike.
type AnyHandler = (ctx: Context, call: object) => Promise<unknown>;

/**
 * After an outage every host's app asks for its lists at once. Taking those a few at a time leaves the rest of the
 * pool to desks, wardens, decisions and alerts.
 */
const HOST_READS_AT_ONCE = 4;

const isHostRead = (endpoint: Endpoint, caller: Caller | null) =>
  caller?.role === 'host' &&
  !caller.fire_warden &&
  endpoint.method === 'GET' &&
  endpoint !== endpoints.listAlerts;

async function mountApi(http: FastifyInstance, ctx: Context) {
  // Lists and exports shrink well at the cheapest level. One visit is not worth the time.
  await http.register(compression, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 4_096,
    // A page of a list is compressed sooner than a stream is set up for it.
    syncThreshold: 131_072,
    globalDecompression: false,
  });
  await http.register(uploads, {
    limits: { files: 1, fields: 20, fileSize: LIMITS.importBytes },
  });

  const hostReads = fastq.promise(
    async (read: () => Promise<unknown>) => read(),
    HOST_READS_AT_ONCE,
  );
  for (const feature of features) {
    for (const [name, handler] of Object.entries(feature.handlers ?? {})) {
      const endpoint: Endpoint = endpoints[name as EndpointName];
      mountEndpoint(http, endpoint, {
        guard: request => admitRequest(ctx, request, endpoint.access),
        handle(call) {
          const run = () => (handler as AnyHandler)(ctx, call);
          return isHostRead(endpoint, call.caller)
            ? hostReads.push(run)
            : run();
        },
      });
    }
  }

  const openApi = openApiDocument();
  http.get('/openapi.json', async () => openApi);
}

export async function mountRoutes(
  http: FastifyInstance,
  ctx: Context,
  bus: Bus,
) {
  await http.register(api => mountApi(api, ctx));
  await http.register(async pages => {
    await pages.register(postedForms);
    for (const feature of features) feature.pages?.(pages, ctx);
  });

  http.get('/', (_request, reply) => reply.redirect('/app/'));
  http.get('/health', { logLevel: 'silent' }, async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    if (!bus.isUp) throw new Refusal('unavailable');
    return { status: 'ok' };
  });
}
