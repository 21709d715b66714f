import NetInfo from '@react-native-community/netinfo';
import { HEALTH_PROBE, type Network } from '../network';

// Until it is given our address, NetInfo would probe Google's.
let configured = false;

export const network: Network = {
  watch(serverUrl, listener) {
    NetInfo.configure({
      // The system's verdict is about the internet, which an office may block.
      useNativeReachability: false,
      reachabilityUrl: serverUrl + HEALTH_PROBE.path,
      reachabilityTest: async response => response.ok,
      reachabilityRequestTimeout: HEALTH_PROBE.timeoutMs,
      reachabilityLongTimeout: HEALTH_PROBE.everyMsWhileUp,
      reachabilityShortTimeout: HEALTH_PROBE.everyMsWhileDown,
    });
    configured = true;

    let reachable: boolean | undefined;
    return NetInfo.addEventListener(({ isInternetReachable }) => {
      if (
        typeof isInternetReachable === 'boolean' &&
        isInternetReachable !== reachable
      ) {
        reachable = isInternetReachable;
        listener(reachable);
      }
    });
  },
  recheck() {
    if (configured) {
      void NetInfo.refresh();
    }
  },
};
