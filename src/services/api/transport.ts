import {
  CORRELATION_HEADER,
  IDEMPOTENCY_HEADER,
  endpoints,
  fillPath,
  type Endpoint,
  type EndpointName,
  type Input,
  type Reply,
} from '@anteroom/contract';
import axios, {
  isCancel,
  type AxiosRequestConfig,
  type GenericAbortSignal,
} from 'axios';
import type { Device } from '../../device';
import type { ServerAddress } from '../server-address';
import { ApiError, errorFromAxios, failedWith } from './api-error';

const TIMEOUT_MS = 15_000;

export interface CallOptions {
  /** Keep one key across the retries of one submission. */
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: GenericAbortSignal;
  /** The multipart body of an endpoint that takes a file. */
  upload?: FormData;
  onUploadProgress?: (fraction: number) => void;
}

interface SendOptions extends CallOptions {
  accessToken?: string;
  /** Another server than the chosen one, to try an address before keeping it. */
  serverUrl?: string;
}

interface InputParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export type Transport = ReturnType<typeof createTransport>;

/** The one axios client. It knows the contract, and nothing of who is signed in. */
export function createTransport(device: Device, server: ServerAddress) {
  const http = axios.create({
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
  });

  async function requestFor<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    options: SendOptions,
  ) {
    const { method, path } = endpoints[name] as Endpoint;
    const { params, query, body } = input as InputParts;
    const headers: Record<string, string> = {
      [CORRELATION_HEADER]: device.random.uuid(),
    };
    if (options.accessToken)
      headers.authorization = `Bearer ${options.accessToken}`;
    if (options.idempotencyKey)
      headers[IDEMPOTENCY_HEADER] = options.idempotencyKey;
    // Axios labels a POST without a body as a form.
    const emptyBody = method === 'GET' || method === 'DELETE' ? undefined : {};
    return {
      method,
      baseURL: options.serverUrl ?? (await server.load()),
      url: fillPath(path, params),
      params: query,
      data: options.upload ?? body ?? emptyBody,
      headers,
      timeout: options.timeoutMs ?? TIMEOUT_MS,
      signal: options.signal,
      onUploadProgress:
        options.onUploadProgress &&
        (event => options.onUploadProgress?.(event.progress ?? 0)),
    } satisfies AxiosRequestConfig;
  }

  async function send<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    options: SendOptions = {},
  ): Promise<Reply<Name>> {
    const request = await requestFor(name, input, options);
    const { data } = await http
      .request<Reply<Name>>(request)
      .catch((cause: unknown) => {
        const error = errorFromAxios(cause);
        if (
          !isCancel(cause) &&
          failedWith(error, 'offline', 'timeout', 'unavailable')
        ) {
          device.network.recheck();
        }
        throw error;
      });
    // Our server answers in JSON or not at all; a page is a Wi-Fi portal's.
    if (typeof data === 'string' && data !== '') throw new ApiError('offline');
    return data;
  }

  return {
    send,
    /** A request for the device to make itself, as axios can't stream to a file. */
    async describe<Name extends EndpointName>(
      name: Name,
      input: Input<Name>,
      options: SendOptions,
    ) {
      const request = await requestFor(name, input, options);
      return { url: http.getUri(request), headers: request.headers };
    },
  };
}
