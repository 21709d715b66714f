import { useEffect, useRef } from 'react';
import type { FocusEvent } from 'react-native';

/** Gives a screen's focus back to the control that led away from it. */
export function useKeyboardPlace(isBehind: boolean) {
  const place = useRef<FocusEvent['target']>(null);
  useEffect(() => {
    if (!isBehind) {
      place.current?.focus();
    }
  }, [isBehind]);

  return {
    place,
    onFocus({ target }: FocusEvent) {
      place.current = target;
    },
    onBlur() {
      if (!isBehind) {
        place.current = null;
      }
    },
  };
}
