import {
  createContext,
  useContext,
  useEffect,
  useState,
  type RefObject,
} from 'react';
import type { FocusEvent } from 'react-native';

/** The control of this screen that has the focus. Always empty on a phone. */
export const KeyboardPlaceContext = createContext<
  RefObject<FocusEvent['target'] | null>
>({ current: null });

/** On unmounting, gives the focus back to the control that had it before. */
export function useReturnFocus() {
  const [opener] = useState(useContext(KeyboardPlaceContext).current);
  useEffect(() => () => opener?.focus(), [opener]);
}
