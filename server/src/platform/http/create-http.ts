import { randomUUID } from 'node:crypto';
import { CORRELATION_HEADER, LIMITS } from '@anteroom/contract';
import helmet from '@fastify/helmet';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { isConnectionError } from '../database';
import { drainOnClose } from './drain';
import { Refusal, invalidInput, notFound } from './refusal';

export interface HttpSettings {
  publicUrl: string;
  /** `true`, a number of hops, or the proxies' addresses with commas between. */
  trustProxy?: string;
}

function toRefusal(error: FastifyError) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode && error.statusCode < 500) {
    return invalidInput({ body: 'invalid' });
  }
  return new Refusal(isConnectionError(error) ? 'unavailable' : 'server_error');
}

function sendError(
  err: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = toRefusal(err);
  const clientLeft =
    reply.raw.destroyed && err.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (refusal.status >= 500 && !clientLeft) {
    request.log.error({ err }, 'request failed');
  }
  reply.code(refusal.status).type('application/json').send(refusal.reply);
}

function readTrustProxy(setting = 'false') {
  if (/^\d+$/.test(setting)) {
    return (_address: string, hop: number) => hop < Number(setting);
  }
  return setting === 'true' || (setting !== 'false' && setting);
}

export async function createHttp(
  settings: HttpSettings,
  log: FastifyBaseLogger,
) {
  const http = Fastify({
    loggerInstance: log,
    logController: new LogController({
      // Fastify's own lines hold the address, and with it search terms and tokens.
      disableRequestLogging: true,
      requestIdLogLabel: 'correlation_id',
    }),
    genReqId(request) {
      const given = String(request.headers[CORRELATION_HEADER] ?? '');
      return /^[\w-]{8,64}$/.test(given) ? given : randomUUID();
    },
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: 500 },
    trustProxy: readTrustProxy(settings.trustProxy),
    frameworkErrors: sendError,
    // A request that comes on an open connection during a stop is still served.
    return503OnClosing: false,
  });
  drainOnClose(http);

  await http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles as the app runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", settings.publicUrl.replace(/^http/, 'ws')],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  // Many clients label every POST as JSON, even one with no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );

  http.decorateRequest('caller', null);
  http.addHook('onRequest', async (request, reply) => {
    reply.header(CORRELATION_HEADER, request.id);
  });
  http.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler(() => {
    throw notFound();
  });
  return http;
}
