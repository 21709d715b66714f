import type { Page } from '../../src/device/page';

const USUAL_FONT_SIZE = 16;

const isUndo = ({ key, ctrlKey, metaKey, shiftKey, repeat }: KeyboardEvent) =>
  (ctrlKey || metaKey) && !shiftKey && !repeat && key.toLowerCase() === 'z';

// Check out empties its search box, and leaves the focus there for the next name.
const isTypingIn = (target: EventTarget | null) =>
  target instanceof Element &&
  target.matches('textarea, input:not([role=searchbox]:placeholder-shown)');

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
  onUndoKey(listener) {
    function onKey(event: KeyboardEvent) {
      if (!isUndo(event) || isTypingIn(event.target)) return;
      event.preventDefault();
      listener();
    }
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  },
  textScale: () =>
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    USUAL_FONT_SIZE,
};
