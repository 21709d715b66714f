import type { EndpointName, Input } from '@anteroom/contract';

export interface CachingOptions {
  /** False keeps the reply out of the device's cache. A search (`q`) is never kept. */
  persist?: boolean;
  /** False for what no socket event changes. It is still refetched once a minute. */
  live?: boolean;
}

const UNKEPT_LIFE_MS = 60_000;

/** `[name]` alone matches every query of an endpoint. */
export const endpointKey = <Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
) => [name, input] as const;

export function cachingFor(
  input: object,
  { persist = true, live = true }: CachingOptions,
) {
  const { query } = input as { query?: { q?: string } };
  return persist && !query?.q
    ? { meta: { persist: true, live } }
    : { meta: { persist: false, live }, gcTime: UNKEPT_LIFE_MS };
}
