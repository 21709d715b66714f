/** Each code's HTTP status, and a message for people who call the API. The app has its own words. */
export type ErrorTable = Record<string, [status: number, message: string]>;

export const commonErrors = {
  invalid_input: [400, 'The request is not valid'],
  unauthenticated: [401, 'Sign in first'],
  forbidden: [403, 'Your role may not do this'],
  not_found: [404, 'Not found'],
  too_large: [413, 'A request may hold at most 1 MB'],
  too_many_requests: [429, 'Too many tries; wait and try again'],
  server_error: [500, 'The server could not finish the request'],
  unavailable: [503, 'The server cannot reach its database'],
} satisfies ErrorTable;
