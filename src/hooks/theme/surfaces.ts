import { createContext } from 'react';
import type { ViewStyle } from 'react-native';
import { radius } from '../../themes';
import { useColors } from './useColors';

/** True inside a sheet, whose ground is lighter than a screen's. */
export const OnSheetContext = createContext(false);

export function useCardSurface(): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    borderWidth: 1,
    borderRadius: radius.card,
  };
}

/** For what floats above a screen: sheets, toasts and banners. */
export function useSheetSurface(): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.sheet,
    boxShadow: `0 4px 24px ${colors.shadow}`,
  };
}
