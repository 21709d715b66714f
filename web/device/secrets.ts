import type { Secrets, Store } from '../../src/device';

export function createSecrets(store: Store): Secrets {
  const otherTabs = new BroadcastChannel('anteroom-secrets');
  return {
    get: store.getItem,
    async set(name, value) {
      await store.setItem(name, value);
      otherTabs.postMessage(name);
    },
    async remove(name) {
      await store.removeItem(name);
      otherTabs.postMessage(name);
    },
    onChangeElsewhere(listener) {
      const relay = (event: MessageEvent<string>) => listener(event.data);
      otherTabs.addEventListener('message', relay);
      return () => otherTabs.removeEventListener('message', relay);
    },
  };
}
