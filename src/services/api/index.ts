export { createApi, type Api } from './api';
export { ApiError, failedWith } from './api-error';
export { errorText } from './error-text';
export { createTransport, type CallOptions, type Transport } from './transport';
