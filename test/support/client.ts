import {
  endpoints,
  fillPath,
  type Endpoint,
  type EndpointName,
  type ErrorReply,
  type Input,
  type Reply,
} from '@anteroom/contract';
import * as v from 'valibot';

interface Request {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

type Given<Name extends EndpointName> = Partial<Input<Name>> &
  Pick<Request, 'headers'>;

/** Calls the API over HTTP, and holds every reply to the contract. */
export function createClient(url: string, token?: () => Promise<string>) {
  /** The bare response. A `FormData` body goes as it is. */
  async function send(name: EndpointName, request: Request = {}) {
    const { method, path } = endpoints[name];
    const { params, query = {}, body, headers } = request;
    const address = new URL(fillPath(path, params), url);
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined) address.searchParams.set(key, String(value));
    }
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(address, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${await token()}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** The reply of a call that must succeed. */
  async function call<Name extends EndpointName>(
    name: Name,
    given?: Given<Name>,
  ) {
    const response = await send(name, given as Request);
    const text = await response.text();
    if (!response.ok) throw new Error(`${name}: ${response.status} ${text}`);
    const { reply }: Endpoint = endpoints[name];
    if (!reply || reply === 'file') return undefined as Reply<Name>;
    const body: unknown = JSON.parse(text);
    v.parse(reply, body);
    return body as Reply<Name>;
  }

  /** The error of a call that must be refused, with its status. */
  async function refusal<Name extends EndpointName>(
    name: Name,
    given?: Given<Name>,
  ) {
    const response = await send(name, given as Request);
    if (response.ok) throw new Error(`${name} was not refused`);
    return {
      status: response.status,
      ...((await response.json()) as ErrorReply),
    };
  }

  return { send, call, refusal };
}

export type Client = ReturnType<typeof createClient>;
