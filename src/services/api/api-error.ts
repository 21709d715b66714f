import type { ErrorCode, ErrorReply, Problems } from '@anteroom/contract';
import { AxiosError, isAxiosError } from 'axios';
import { DownloadRefused } from '../../device';

/** The server's codes, and the ways in which a call can get no answer. */
type FailureCode = ErrorCode | 'offline' | 'timeout' | 'storage_locked';

type Details = Pick<ErrorReply, 'fields' | 'values' | 'visit_id'>;

/** What every failed call rejects with. */
export class ApiError extends Error {
  readonly code: FailureCode;
  /** Absent when the server gave no answer. */
  readonly status?: number;
  readonly fields?: Problems;
  readonly values?: ErrorReply['values'];
  readonly visitId?: string;

  constructor(code: FailureCode, status?: number, details: Details = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = details.fields;
    this.values = details.values;
    this.visitId = details.visit_id;
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]) =>
  error instanceof ApiError && codes.includes(error.code);

const isErrorReply = (body: unknown): body is ErrorReply =>
  typeof body === 'object' &&
  body !== null &&
  'code' in body &&
  typeof body.code === 'string';

// What a proxy in front of the server means by a page of its own.
const PROXY_CODES: Record<number, FailureCode> = {
  413: 'too_large',
  429: 'too_many_requests',
  502: 'offline',
  503: 'offline',
  504: 'timeout',
};

const errorFromReply = (status: number, body: unknown) =>
  isErrorReply(body)
    ? new ApiError(body.code, status, body)
    : new ApiError(PROXY_CODES[status] ?? 'server_error', status);

export function errorFromAxios(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('server_error');
  if (error.response) {
    return errorFromReply(error.response.status, error.response.data);
  }
  return new ApiError(
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline',
  );
}

// A refused download gives its status, and no body.
const DOWNLOAD_CODES: Record<number, FailureCode> = {
  400: 'invalid_input',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'export_too_large',
};

export const errorFromDownload = (error: unknown) =>
  error instanceof DownloadRefused
    ? errorFromReply(error.status, { code: DOWNLOAD_CODES[error.status] })
    : new ApiError('offline');
