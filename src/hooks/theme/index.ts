export { OnSheetContext, useCardSurface, useSheetSurface } from './surfaces';
export { useColors } from './useColors';
