/** The browser's page around the app. */
export interface Page {
  /** For screen readers' pronunciation, and the colour of scroll bars. */
  describe(look: { language: string; colorScheme: 'light' | 'dark' }): void;
  /** Has the browser ask before a reload or a close, until the result is called. */
  askBeforeLeaving(): () => void;
  /** Hears Ctrl+Z, where it is not meant for typed text, until the result is called. */
  onUndoKey(listener: () => void): () => void;
  /** How much larger than usual the browser's font size is set. */
  textScale(): number;
}
