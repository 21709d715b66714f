import { widthPercentageToDP } from 'react-native-responsive-screen';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  /** A screen's side margin. It grows with the phone and stops at a large one's. */
  gutter: Math.round(Math.min(Math.max(widthPercentageToDP(4.2), 12), 20)),
};

export const radius = { tag: 4, card: 10, sheet: 20, pill: 999 };

export const sizes = {
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  control: 52,
  rail: 216,
  formWidth: 560,
  listWidth: 820,
  /** From this window width the bar is a side rail and sheets are dialogs. */
  wideFrom: 900,
  shortBelow: 440,
};
