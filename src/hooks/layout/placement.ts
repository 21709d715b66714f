import { createContext, useContext } from 'react';

/** What the navigator tells a screen about where it stands. */
interface Placement {
  /** How much of the window's foot the bottom bar covers. */
  barHeight: number;
  /** Reached from the bar or the rail, so there is nothing to go back to. */
  isTopLevel: boolean;
}

export const PlacementContext = createContext<Placement>({
  barHeight: 0,
  isTopLevel: false,
});

export const usePlacement = () => useContext(PlacementContext);
