/** A few short values that only this app may read, such as tokens. */
export interface Secrets {
  /** Null means that nothing is kept. A store that is locked rejects. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Tells of a change made by another copy of the app, such as another tab. */
  onChangeElsewhere(listener: (name: string) => void): () => void;
}
