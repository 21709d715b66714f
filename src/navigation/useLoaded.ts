import { useEffect, useState, type ComponentType } from 'react';

export type Loader = () => Promise<ComponentType>;

const loaded = new Map<Loader, ComponentType>();

/** Unlike React.lazy, it can try again after a download fails. */
export function useLoaded(load: Loader) {
  const [Component, setComponent] = useState(() => loaded.get(load));
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (Component || failed) {
      return;
    }
    load().then(
      component => {
        loaded.set(load, component);
        setComponent(() => component);
      },
      error => {
        console.error(error);
        setFailed(true);
      },
    );
  }, [Component, failed, load]);

  return { Component, failed, retry: () => setFailed(false) };
}
