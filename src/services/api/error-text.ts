import { wordError } from '../../i18n';
import { ApiError } from './api-error';

/** Any failure, in the user's language. */
export const errorText = (error: unknown) =>
  error instanceof ApiError
    ? wordError(error.code, error.values)
    : wordError('unknown');
