import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { OnSheetContext, useColors } from '../../hooks/theme';
import { radius, sizes, space } from '../../themes';

/** The filled box that text fields and pickers share. */
export function useFilledBox(error?: string, focused = false): ViewStyle {
  const colors = useColors();
  const fill = useContext(OnSheetContext) ? colors.inputOnSheet : colors.input;
  const edge = focused ? colors.success : fill;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: error ? colors.danger : edge,
    backgroundColor: fill,
  };
}
