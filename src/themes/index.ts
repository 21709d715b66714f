export { radius, sizes, space } from './metrics';
export { themes, type ThemeName } from './navigation-themes';
export {
  darkPalette,
  lightPalette,
  type ColorName,
  type Palette,
  type Tone,
} from './palette';
export {
  fonts,
  mostTextScale,
  typography,
  type FontWeight,
  type TextVariant,
} from './typography';
