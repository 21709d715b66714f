export { useIsWide } from './useIsWide';
export { PlacementContext, usePlacement } from './placement';
