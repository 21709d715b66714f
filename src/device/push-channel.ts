import type { PushMessage } from '@anteroom/contract';

/** The app's end of whatever an operator's gateway delivers through. See docs/alerts.md. */
export interface PushChannel {
  /** Gives this device's address, which the server passes on to the gateway. */
  register(): Promise<string>;
  /** The channel keeps a closed app running until the handler has finished. */
  onMessage(handler: (message: PushMessage) => Promise<void>): () => void;
  /** For the buttons of a notification that the channel drew by itself. */
  onAction(
    handler: (action: 'accept' | 'reject', visitId: string) => Promise<void>,
  ): () => void;
  unregister(): Promise<void>;
}
