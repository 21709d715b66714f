import { useSyncExternalStore } from 'react';
import type { Watched } from '../../utils/signal';

export const useWatched = <Value>({ subscribe, get }: Watched<Value>) =>
  useSyncExternalStore(subscribe, get);
