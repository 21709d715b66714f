import type { GenericSchema } from 'valibot';
import type { Role } from './roles';

/** `signed_in` also admits someone who has no organisation yet; a list of roles does not. */
export type Access = 'anyone' | 'signed_in' | readonly Role[];

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With parameters in braces: `/visits/{id}`. */
  path: string;
  summary: string;
  access: Access;
  params?: GenericSchema;
  query?: GenericSchema;
  body?: GenericSchema;
  /** The request is multipart, with one file named `file`. */
  upload?: true;
  /** Absent when the reply has no body. */
  reply?: GenericSchema | 'file';
  /** 200 with a reply and 204 without, unless given. */
  status?: 201 | 202;
}

export type EndpointTable = Record<string, Endpoint>;

export const successStatus = (endpoint: Endpoint) =>
  endpoint.status ?? (endpoint.reply ? 200 : 204);

export const fillPath = (path: string, params: Record<string, string> = {}) =>
  path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );

export const CORRELATION_HEADER = 'x-correlation-id';
export const IDEMPOTENCY_HEADER = 'idempotency-key';
