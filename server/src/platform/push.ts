import { createHmac } from 'node:crypto';
import type { PushMessage } from '@anteroom/contract';
import type { Clock } from './clock';

const TIMEOUT_MS = 5_000;

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}

/** Posts each message to the operator's own gateway, signed together with the time. */
export function createGatewaySender(
  url: string,
  secret: string,
  clock: Clock,
): PushSender {
  return {
    async send(message) {
      const body = JSON.stringify(message);
      const timestamp = String(Math.floor(clock.now().getTime() / 1000));
      const signature = createHmac('sha256', secret)
        .update(`${timestamp}.${body}`)
        .digest('hex');
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-anteroom-timestamp': timestamp,
          'x-anteroom-signature': `sha256=${signature}`,
        },
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The push gateway answered ${response.status}`);
      }
    },
  };
}
