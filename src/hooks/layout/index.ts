export { useIsShort } from './useIsShort';
export { useIsWide, useRailWidth } from './useIsWide';
export { KeyboardPlaceContext, useReturnFocus } from './keyboard-place';
export { PlacementContext, usePlacement } from './placement';
export { MenuContext, useMenu, type MenuEntry } from './menu';
export { RevealContext, useReveal } from './reveal';
export {
  PageTextScaleContext,
  useIsLargeText,
  usePageTextScale,
  useTextScale,
} from './useTextScale';
