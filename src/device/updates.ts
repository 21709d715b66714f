export interface Updates {
  /** Tells that a newer release is ready, at once if it already is. */
  onReady(listener: () => void): () => void;
  /** Restarts into it. Unsaved text is lost, so only the user may ask. */
  apply(): void;
}
