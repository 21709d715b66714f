import { ThemeContext } from '@react-navigation/native';
import { useContext } from 'react';
import { darkPalette, lightPalette, type Palette } from '../../themes';

/** Dark until a theme is provided, so that the crash screen can draw too. */
export function useColors(): Palette {
  return useContext(ThemeContext)?.dark === false ? lightPalette : darkPalette;
}
