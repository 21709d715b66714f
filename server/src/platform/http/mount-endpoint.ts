import { check, successStatus, type Endpoint } from '@anteroom/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { GenericSchema } from 'valibot';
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

/** Many clients send a value that they leave out as null, or as a blank in the query. */
function readPart(schema: GenericSchema, given: unknown, nothing: null | '') {
  const checked = check(schema, given);
  const { problems } = checked;
  if (
    !problems ||
    !given ||
    typeof given !== 'object' ||
    Array.isArray(given)
  ) {
    return valid(checked);
  }
  const faulty = Object.keys(problems).map(path => path.split('.')[0]);
  const kept = Object.entries(given).filter(
    ([key, value]) => value !== nothing || !faulty.includes(key),
  );
  return valid(check(schema, Object.fromEntries(kept)));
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
        if (!schema) continue;
        const nothing = part === 'body' ? null : '';
        input[part] = readPart(schema, request[part] ?? {}, nothing);
      }
      reply.code(successStatus(endpoint));
      const caller = request.getDecorator<Caller>('caller');
      return reply.send(
        await route.handle({ ...input, caller, request, reply }),
      );
    },
  });
}
