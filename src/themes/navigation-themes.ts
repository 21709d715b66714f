import type { Theme } from '@react-navigation/native';
import { darkPalette, lightPalette, type Palette } from './palette';
import { fonts } from './typography';

export type ThemeName = 'dark' | 'light';

// Each weight is a family of its own, so none is thickened a second time.
const font = (fontFamily: string) =>
  ({ fontFamily, fontWeight: 'normal' }) as const;

const toTheme = (palette: Palette, dark: boolean): Theme => ({
  dark,
  colors: { ...palette, notification: palette.warning },
  fonts: {
    regular: font(fonts.regular),
    medium: font(fonts.medium),
    bold: font(fonts.bold),
    heavy: font(fonts.bold),
  },
});

export const themes: Record<ThemeName, Theme> = {
  dark: toTheme(darkPalette, true),
  light: toTheme(lightPalette, false),
};
