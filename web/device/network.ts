import { HEALTH_PROBE, type Network } from '../../src/device';

const rechecks = new EventTarget();

const isHealthy = (serverUrl: string) =>
  fetch(serverUrl + HEALTH_PROBE.path, {
    method: 'HEAD',
    cache: 'no-store',
    signal: AbortSignal.timeout(HEALTH_PROBE.timeoutMs),
  }).then(
    response => response.ok,
    () => false,
  );

// The browser's own online flag only prompts a look: it says nothing of
// whether our server can be reached.
export const network: Network = {
  watch(serverUrl, listener) {
    const watching = new AbortController();
    let reachable: boolean | undefined;
    let latestProbe = 0;
    let timer: number | undefined;

    async function probe() {
      window.clearTimeout(timer);
      const thisProbe = ++latestProbe;
      const healthy = await isHealthy(serverUrl);
      if (thisProbe !== latestProbe || watching.signal.aborted) {
        return;
      }
      timer = window.setTimeout(
        probe,
        healthy ? HEALTH_PROBE.everyMsWhileUp : HEALTH_PROBE.everyMsWhileDown,
      );
      if (healthy !== reachable) {
        reachable = healthy;
        listener(healthy);
      }
    }

    const { signal } = watching;
    window.addEventListener('online', probe, { signal });
    window.addEventListener('offline', probe, { signal });
    rechecks.addEventListener('recheck', probe, { signal });
    void probe();

    return () => {
      watching.abort();
      window.clearTimeout(timer);
    };
  },
  recheck() {
    rechecks.dispatchEvent(new Event('recheck'));
  },
};
