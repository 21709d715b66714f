import type { Page } from '../../src/device/page';

const USUAL_FONT_SIZE = 16;

export const page: Page = {
  describe({ language, colorScheme }) {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = colorScheme;
  },
  askBeforeLeaving() {
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
  textScale: () =>
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    USUAL_FONT_SIZE,
};
