import {
  check,
  endpoints,
  errors,
  successStatus,
  type CheckedInput,
  type Endpoint,
  type EndpointName,
  type ErrorCode,
  type ErrorReply,
  type Reply,
  type User,
} from '@anteroom/contract';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
} from 'node:http';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';
import * as v from 'valibot';

/** Thrown by a handler, it is sent as the real server sends that code. */
export class Refusal extends Error {
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, details: Partial<ErrorReply> = {}) {
    super(code);
    this.reply = { code, message: errors[code][1], ...details };
  }
}

type Handler<Name extends EndpointName> = (
  input: CheckedInput<Name>,
  caller: User,
) => Reply<Name> | Promise<Reply<Name>>;
type AnyHandler = (input: unknown, caller?: User) => unknown;

interface Call {
  name: EndpointName;
  input: Record<string, unknown>;
  headers: IncomingHttpHeaders;
}

// Fixed paths come first, so that `/visits/{id}` doesn't take them.
const routes = Object.entries<Endpoint>(endpoints)
  .sort(([, a], [, b]) => Number('params' in a) - Number('params' in b))
  .map(([name, endpoint]) => ({
    name: name as EndpointName,
    endpoint,
    pattern: new RegExp(
      `^${endpoint.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
    ),
  }));

async function readCall(request: IncomingMessage) {
  const url = new URL(request.url ?? '/', 'http://localhost');
  const route = routes.find(
    ({ endpoint, pattern }) =>
      endpoint.method === request.method && pattern.test(url.pathname),
  );
  if (!route)
    throw new Error(`${request.method} ${url.pathname} is not in the contract`);

  const given = {
    params: { ...route.pattern.exec(url.pathname)?.groups },
    query: Object.fromEntries(url.searchParams),
    body: route.endpoint.body && JSON.parse(await text(request)),
  };
  const input: Call['input'] = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = route.endpoint[part];
    if (!schema) continue;
    const { value, problems } = check(schema, given[part]);
    if (problems) throw new Refusal('invalid_input', { fields: problems });
    input[part] = value;
  }
  return { ...route, input };
}

/** An HTTP server whose answers a test scripts. The contract checks each request and each answer. */
export function createScriptedHttp(
  callerOf: (accessToken?: string) => User | undefined,
) {
  const handlers = new Map<EndpointName, AnyHandler>();
  const calls: Call[] = [];
  const breaches: unknown[] = [];

  async function answer(request: IncomingMessage): Promise<[number, unknown]> {
    const { name, endpoint, input } = await readCall(request);
    calls.push({ name, input, headers: request.headers });

    const { access, reply } = endpoint;
    const caller = callerOf(
      request.headers.authorization?.replace('Bearer ', ''),
    );
    if (access !== 'anyone') {
      if (!caller) throw new Refusal('unauthenticated');
      if (access !== 'signed_in' && !access.includes(caller.role))
        throw new Refusal('forbidden');
    }
    const handler = handlers.get(name);
    if (!handler) throw new Refusal('not_found');
    const result = await handler(input, caller);
    return [
      successStatus(endpoint),
      typeof reply === 'object' ? v.parse(reply, result) : undefined,
    ];
  }

  function refuse(error: unknown): [number, ErrorReply] {
    if (error instanceof Refusal)
      return [errors[error.reply.code][0], error.reply];
    breaches.push(error);
    return refuse(new Refusal('server_error'));
  }

  const http = createServer(async (request, response) => {
    const [status, body] = await answer(request).catch(refuse);
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  });

  return {
    http,
    breaches,
    callsTo: (name: EndpointName) => calls.filter(call => call.name === name),
    /** Scripts an endpoint. Returns the way back to what it did before. */
    on<Name extends EndpointName>(name: Name, handler: Handler<Name>) {
      const before = handlers.get(name);
      handlers.set(name, handler as AnyHandler);
      return () =>
        void (before ? handlers.set(name, before) : handlers.delete(name));
    },
  };
}
