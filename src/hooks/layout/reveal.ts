import { createContext, useContext } from 'react';
import type { View } from 'react-native';

export const RevealContext = createContext<
  ((view: View | null) => void) | null
>(null);

/** Scrolls a view to the top of its screen, so that what opens below it clears the keyboard. */
export const useReveal = () => useContext(RevealContext);
