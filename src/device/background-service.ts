/** Keeps the app's code running once its screens are closed. */
export interface BackgroundService {
  /** Only while the app is in view. The words are those of its lasting notification. */
  start(words: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
  /** Whether the system may still cut it off to save battery. */
  isBatteryLimited(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
