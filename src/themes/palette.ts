export const darkPalette = {
  background: '#000000',
  card: '#1C1C1C',
  cardEdge: '#1C1C1C',
  sheet: '#272727',
  input: '#222222',
  /** An input on a sheet, where the usual fill would vanish. */
  inputOnSheet: '#161616',
  bar: '#111111',
  barEdge: '#363636',
  border: '#363636',
  /** The edge of a checkbox, switch or outlined button: 3:1 on every ground. */
  outline: '#757575',
  avatar: '#333333',
  selected: '#263528',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  /** White and black in both themes: a switch's thumb, a signature. */
  paper: '#FFFFFF',
  ink: '#111111',
  text: '#FFFFFF',
  muted: '#ADADAD',
  primary: '#62C268',
  onPrimary: '#06210A',
  onDanger: '#2B0505',
  success: '#62C268',
  warning: '#FFA500',
  danger: '#FF6B6B',
  info: '#4ECDC4',
  neutral: '#8B8B8B',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

/** The colours that carry a meaning. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const lightPalette: Palette = {
  background: '#FFFFFF',
  card: '#F6F6F6',
  cardEdge: '#E0E0E0',
  sheet: '#FFFFFF',
  input: '#F1F1F1',
  inputOnSheet: '#F1F1F1',
  bar: '#F5F5F5',
  barEdge: '#C6C6C6',
  border: '#E0E0E0',
  outline: '#858585',
  avatar: '#E6E6E6',
  selected: '#E6F4E7',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(0, 0, 0, 0.18)',
  paper: '#FFFFFF',
  ink: '#111111',
  text: '#000000',
  muted: '#626262',
  primary: '#62C268',
  onPrimary: '#06210A',
  onDanger: '#FFFFFF',
  success: '#23752B',
  warning: '#8F5400',
  danger: '#C62020',
  info: '#0B6F68',
  neutral: '#626262',
};
