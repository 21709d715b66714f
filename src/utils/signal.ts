export type Unsubscribe = () => void;

interface Signal<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A value that tells of its changes, in the shape that `useSyncExternalStore` takes. */
export interface Watched<Value> {
  get(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createWatched<Value>(initial: Value) {
  const changed = createSignal<Value>();
  let current = initial;
  return {
    get: () => current,
    subscribe: changed.subscribe,
    set(next: Value) {
      if (next !== current) {
        current = next;
        changed.emit(next);
      }
    },
  };
}
