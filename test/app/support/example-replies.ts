/// <reference lib="es2023.array" />
import {
  endpoints,
  type Endpoint,
  type EndpointName,
  type Reply,
} from '@anteroom/contract';
import { headOffice, type FakeApi } from '../../fake-api';
import { exampleRequest } from '../../support/examples';

// Their schemas take any text, and the app does not.
const SENSIBLE: Record<string, unknown> = {
  timezone: headOffice.timezone,
  next_cursor: null,
};

/** Scripts every read but the profile, with a reply made from its schema. */
export function answerWithExamples(api: FakeApi) {
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const { method, reply } = endpoint;
    if (method !== 'GET' || typeof reply !== 'object' || name === 'getMe')
      continue;
    const { body } = exampleRequest(
      { ...endpoint, body: reply },
      () => headOffice.id,
    );
    const example: Reply<EndpointName> = JSON.parse(
      JSON.stringify(body),
      (key, value: unknown) => (key in SENSIBLE ? SENSIBLE[key] : value),
    );
    api.on(name as EndpointName, () => example);
  }
}
