import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import type { Unsubscribe } from '../../utils/signal';

/** A focus effect that runs before the screen's first frame, so that no banner flashes over it. True while it holds. */
export function useWhileInView(begin: () => Unsubscribe) {
  const isFocused = useIsFocused();
  const [holds, setHolds] = useState(false);
  useLayoutEffect(() => {
    // This render also reaches those who mounted with the screen, and are not yet subscribed.
    setHolds(isFocused);
    return isFocused ? begin() : undefined;
  }, [isFocused, begin]);
  return holds;
}
