import { check, successStatus, type Endpoint } from '@anteroom/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { invalidInput, valid } from './refusal';

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

interface Route<Caller> {
  /** Runs before the body is read, and throws to refuse. */
  guard(request: FastifyRequest): Promise<Caller>;
  handle(call: Exchange & { caller: Caller }): unknown;
}

const PARTS = ['params', 'query', 'body'] as const;

/** Three times what the longest guest list or form holds. */
const MOST_VALUES = 20_000;

// A check describes every wrong value, and for a megabyte of `{},` that takes hundreds of megabytes.
function refuseCrowded(body: unknown) {
  const values = [body];
  for (const value of values) {
    if (!value || typeof value !== 'object') continue;
    const inner = Object.values(value);
    if (values.length + inner.length > MOST_VALUES) {
      throw invalidInput({ body: `too_many:${MOST_VALUES}` });
    }
    values.push(...inner);
  }
}

/** Serves an endpoint as the contract declares it: guarded first, then checked, then handled. */
export function mountEndpoint<Caller>(
  http: FastifyInstance,
  endpoint: Endpoint,
  route: Route<Caller>,
) {
  http.route({
    method: endpoint.method,
    url: endpoint.path.replace(/\{(\w+)\}/g, ':$1'),
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      request.setDecorator('caller', await route.guard(request));
    },
    async handler(request, reply) {
      refuseCrowded(request.body);
      const input: Record<string, unknown> = {};
      for (const part of PARTS) {
        const schema = endpoint[part];
        if (schema) input[part] = valid(check(schema, request[part] ?? {}));
      }
      reply.code(successStatus(endpoint));
      const caller = request.getDecorator<Caller>('caller');
      return reply.send(
        await route.handle({ ...input, caller, request, reply }),
      );
    },
  });
}
