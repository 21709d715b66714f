export { useIsWide } from './useIsWide';
export { PlacementContext, usePlacement } from './placement';
export { MenuContext, useMenu, type MenuEntry } from './menu';
export { RevealContext, useReveal } from './reveal';
export { useIsLargeText, useTextScale } from './useTextScale';
