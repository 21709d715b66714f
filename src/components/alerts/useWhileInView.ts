import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { Unsubscribe } from '../../utils/signal';

/** A focus effect that runs before the screen's first frame, so that no banner flashes over it. */
export function useWhileInView(begin: () => Unsubscribe) {
  const isFocused = useIsFocused();
  useLayoutEffect(() => (isFocused ? begin() : undefined), [isFocused, begin]);
}
