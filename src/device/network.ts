export interface Network {
  /**
   * Tells whether the server can be reached, once that is known and at each
   * change. Watches one server at a time, and returns the way to stop.
   */
  watch(serverUrl: string, listener: (reachable: boolean) => void): () => void;
  /** Looks again now, such as after a request has failed. */
  recheck(): void;
}

export const HEALTH_PROBE = {
  path: '/health',
  timeoutMs: 8_000,
  everyMsWhileUp: 30_000,
  everyMsWhileDown: 3_000,
};
