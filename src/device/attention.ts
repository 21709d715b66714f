/** Whether what this device shows will be noticed. */
export interface Attention {
  /** It goes where its owner goes, which a tab left open on a PC does not. */
  isCarried: boolean;
  /** Someone is looking at the app now. */
  isInUse(): boolean;
  onReturn(listener: () => void): () => void;
}
