export const fonts = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

// Devanagari and Bengali marks are clipped in a tighter line.
const LINE_HEIGHT = 1.4;

const style = (fontSize: number, weight: FontWeight) => ({
  fontFamily: fonts[weight],
  fontSize,
  lineHeight: Math.round(fontSize * LINE_HEIGHT),
});

export const typography = {
  caption: style(12, 'regular'),
  body: style(14, 'regular'),
  row: style(16, 'regular'),
  title: style(16, 'medium'),
  button: style(18, 'medium'),
  name: style(22, 'medium'),
  welcome: style(25, 'medium'),
  figure: style(30, 'medium'),
};

export type TextVariant = keyof typeof typography;

/** Small text doubles. Large text grows less, as the systems' own does, so that its words stay whole. */
export const mostTextScale: Record<TextVariant | 'header' | 'pinned', number> =
  {
    caption: 2,
    body: 2,
    row: 2,
    title: 2,
    button: 1.6,
    name: 1.5,
    welcome: 1.5,
    figure: 1.5,
    /** A header never scrolls away. */
    header: 1.3,
    /** Nor does a toast or a strip, which must leave room for the screen. */
    pinned: 1.5,
  };
